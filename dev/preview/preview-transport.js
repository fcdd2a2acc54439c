import axios from 'axios';
import { io, WebSocket as WebSocketTransport } from 'socket.io-client';

import { createAirplaneModeAdapter } from '../fakes/airplane-mode-adapter';
import { API_URL } from './api-url';

/** Reaches the dev server, except while `connectivity` is offline. */
export function createPreviewTransport(connectivity) {
  class AirplaneModeTransport extends WebSocketTransport {
    createSocket(...args) {
      if (!connectivity.isOnline()) {
        throw new Error('Cannot open a WebSocket: the phone is offline');
      }
      const webSocket = super.createSocket(...args);
      const unsubscribe = connectivity.subscribe((isOnline) => {
        if (!isOnline) {
          webSocket.close();
        }
      });
      webSocket.addEventListener('close', unsubscribe);
      return webSocket;
    }
  }

  return {
    apiUrl: API_URL,
    httpAdapter: createAirplaneModeAdapter(axios.getAdapter('xhr'), connectivity),
    createSocket: (url, options) => io(new URL(url).origin, { ...options, transports: [AirplaneModeTransport] }),
  };
}
