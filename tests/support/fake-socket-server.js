import { FakeSocket } from './fake-socket';

/** Acknowledges every event with `{}` until `onEvent` sets a handler. Unreachable while `connectivity` is offline. */
export function createFakeSocketServer(connectivity) {
  const sockets = [];
  const eventHandlers = new Map();
  const receivedEvents = [];
  const getConnectedSockets = () => sockets.filter((socket) => socket.connected);

  const server = {
    handshakeTokens: [],
    refusedTokens: new Set(),

    /** `handler` returns the acknowledgement, or a promise of it. One that never settles is a lost acknowledgement. */
    onEvent: (event, handler) => eventHandlers.set(event, handler),
    getPayloads: (event) => receivedEvents.filter((entry) => entry.event === event).map((entry) => entry.payload),
    emit: (event, payload) => getConnectedSockets().forEach((socket) => socket.receiveEvent(event, payload)),
    isConnected: () => getConnectedSockets().length > 0,

    /** Like an expired token or a revoked auth session: socket.io-client does not reconnect by itself. */
    disconnectSockets() {
      getConnectedSockets().forEach((socket) => {
        socket.active = false;
        socket.dropConnection('io server disconnect');
      });
    },
    /** Like a network failure: the sockets stay down until `acceptReconnections`. */
    dropConnections: () => sockets.forEach((socket) => socket.dropConnection('transport close')),
    acceptReconnections: () => sockets.forEach((socket) => socket.attemptHandshake()),

    createSocket(_url, options) {
      const socket = new FakeSocket(server, options);
      sockets.push(socket);
      return options.autoConnect === false ? socket : socket.connect();
    },
    isReachable: connectivity.isOnline,
    authenticateHandshake(token) {
      server.handshakeTokens.push(token);
      return !server.refusedTokens.has(token);
    },
    handleEvent(event, payload) {
      receivedEvents.push({ event, payload });
      return eventHandlers.get(event)?.(payload) ?? {};
    },
  };

  connectivity.subscribe((isOnline) => (isOnline ? server.acceptReconnections() : server.dropConnections()));
  return server;
}
