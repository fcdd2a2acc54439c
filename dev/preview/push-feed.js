import { API_URL } from './api-url';

const TOKEN_STORAGE_KEY = 'push-token';
const RECONNECT_DELAY_MS = 2000;

export function getPushToken() {
  if (!localStorage.getItem(TOKEN_STORAGE_KEY)) {
    localStorage.setItem(TOKEN_STORAGE_KEY, crypto.randomUUID());
  }
  return localStorage.getItem(TOKEN_STORAGE_KEY);
}

/** Receives what the dev server's push stand-in sends to `token`. */
export function subscribeToPushes(token, onPush) {
  const webSocket = new WebSocket(`${API_URL.replace(/^http/, 'ws')}/dev/pushes/${token}`);
  webSocket.addEventListener('message', (event) => onPush(JSON.parse(event.data)));
  webSocket.addEventListener('close', () => setTimeout(subscribeToPushes, RECONNECT_DELAY_MS, token, onPush));
}
