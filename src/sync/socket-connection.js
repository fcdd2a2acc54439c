import { ApiError } from '@/api/api-error';
import { getBackoffDelayMs } from '@/sync/backoff';

const ACK_TIMEOUT_MS = 15_000;
const MAX_RECONNECTION_DELAY_MS = 10_000;

/** @typedef {ReturnType<typeof createSocketConnection>} SocketConnection */

/**
 * The account's one socket. Between `open` and `close` it reconnects and renews its token by itself.
 *
 * @param {object} dependencies
 * @param {import('@/services/interfaces').Transport} dependencies.transport
 * @param {() => string | null} dependencies.getAccessToken
 * @param {() => Promise<unknown>} dependencies.refreshAccessToken Ends the auth session when the server refuses.
 */
export function createSocketConnection({ transport, getAccessToken, refreshAccessToken }) {
  const socket = transport.createSocket(transport.apiUrl, {
    auth: (sendCredentials) => sendCredentials({ token: getAccessToken() }),
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    transports: ['websocket'],
  });
  let isOpen = false;
  let rejectionCount = 0;
  let reconnectTimer;

  // socket.io-client reconnects after a transport failure, but not after the server refused or closed the socket.
  function scheduleRefreshAndReconnect() {
    clearTimeout(reconnectTimer);
    if (isOpen) {
      rejectionCount += 1;
      reconnectTimer = setTimeout(
        () => refreshAccessToken().then(reconnect, scheduleRefreshAndReconnect),
        getBackoffDelayMs(rejectionCount),
      );
    }
  }

  function reconnect() {
    if (isOpen) {
      socket.disconnect().connect();
    }
  }

  async function renewToken() {
    await refreshAccessToken();
    await sendRequest('token:renew', { token: getAccessToken() });
  }

  /** Resolves to the acknowledgement, or rejects with an `ApiError`. */
  async function sendRequest(event, payload) {
    // socket.io-client would buffer the event and send it later, out of the caller's order.
    if (!socket.connected) {
      throw new ApiError({ code: 'network_error', message: `Cannot send event=${event}: the socket is disconnected` });
    }
    const acknowledgement = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck(event, payload)
      .catch((error) => {
        // A connected socket that does not answer is half-open.
        if (socket.connected) {
          reconnect();
        }
        throw new ApiError({
          code: 'network_error',
          message: `No acknowledgement of event=${event}: ${error.message}`,
        });
      });
    if (acknowledgement.error) {
      if (acknowledgement.error.code === 'unauthorized') {
        scheduleRefreshAndReconnect();
      }
      throw new ApiError(acknowledgement.error);
    }
    return acknowledgement;
  }

  socket.on('connect', () => {
    rejectionCount = 0;
  });
  socket.on('connect_error', () => {
    if (!socket.active) {
      scheduleRefreshAndReconnect();
    }
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') {
      scheduleRefreshAndReconnect();
    }
  });
  // After a failed renewal the server closes the socket at expiry, which the `disconnect` handler recovers from.
  socket.on('token:expiring', () => renewToken().catch(() => {}));

  return {
    sendRequest,

    isConnected: () => socket.connected,

    /** Connects now, skipping any remaining backoff. */
    open() {
      isOpen = true;
      if (!socket.connected) {
        clearTimeout(reconnectTimer);
        reconnect();
      }
    },

    close() {
      isOpen = false;
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },

    /** Sends an event that needs no acknowledgement. It is dropped while disconnected. */
    sendEvent(event, payload) {
      if (socket.connected) {
        socket.emit(event, payload);
      }
    },

    /** @returns {import('@/services/interfaces').Unsubscribe} */
    subscribe(event, handler) {
      socket.on(event, handler);
      return () => {
        socket.off(event, handler);
      };
    },
  };
}
