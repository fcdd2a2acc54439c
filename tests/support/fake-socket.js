import { createEmitter } from '../../dev/fakes/emitter';

/** The part of socket.io-client's `Socket` that the app uses, connected to a fake socket server. */
export class FakeSocket {
  connected = false;
  active = false;
  #emitters = new Map();
  #pendingRejections = new Set();
  #server;
  #auth;

  constructor(server, { auth }) {
    this.#server = server;
    this.#auth = auth;
  }

  on(event, handler) {
    if (!this.#emitters.has(event)) {
      this.#emitters.set(event, createEmitter());
    }
    this.#emitters.get(event).subscribe(handler);
    return this;
  }

  off(event, handler) {
    this.#emitters.get(event)?.unsubscribe(handler);
    return this;
  }

  connect() {
    this.active = true;
    Promise.resolve().then(() => this.attemptHandshake());
    return this;
  }

  disconnect() {
    this.active = false;
    this.dropConnection('io client disconnect');
    return this;
  }

  emit(event, payload) {
    this.#server.handleEvent(event, payload);
    return this;
  }

  timeout(timeoutMs) {
    return { emitWithAck: (event, payload) => this.#emitWithAck(event, payload, timeoutMs) };
  }

  receiveEvent(event, ...args) {
    this.#emitters.get(event)?.emit(...args);
  }

  attemptHandshake() {
    if (!this.active || this.connected || !this.#server.isReachable()) {
      return;
    }
    this.#auth(({ token }) => {
      if (this.#server.authenticateHandshake(token)) {
        this.connected = true;
        this.receiveEvent('connect');
      } else {
        this.active = false;
        this.receiveEvent('connect_error', Object.assign(new Error('refused'), { data: { code: 'unauthorized' } }));
      }
    });
  }

  dropConnection(reason) {
    if (this.connected) {
      this.connected = false;
      this.receiveEvent('disconnect', reason);
      this.#pendingRejections.forEach((reject) => reject(new Error('socket has been disconnected')));
    }
  }

  async #emitWithAck(event, payload, timeoutMs) {
    let rejectRequest;
    const rejection = new Promise((_resolve, reject) => {
      rejectRequest = reject;
    });
    const timer = setTimeout(() => rejectRequest(new Error('operation has timed out')), timeoutMs);
    this.#pendingRejections.add(rejectRequest);
    try {
      return await Promise.race([this.#server.handleEvent(event, payload), rejection]);
    } finally {
      clearTimeout(timer);
      this.#pendingRejections.delete(rejectRequest);
    }
  }
}
