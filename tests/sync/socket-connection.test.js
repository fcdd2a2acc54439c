import { acknowledgeMessage, advanceTimers, startSyncHarness } from './sync-harness';

test('a token that expires on an open socket is refreshed, and a message sent meanwhile is delivered', async () => {
  const { enqueueMessage, getSentTexts, socketServer } = await startSyncHarness();
  socketServer.refusedTokens.add('token-1');

  socketServer.disconnectSockets();
  enqueueMessage('Hello');
  await advanceTimers(500);

  expect(socketServer.handshakeTokens).toEqual(['token-1', 'token-2']);
  expect(getSentTexts()).toEqual(['Hello']);
});

test('a send refused as unauthorized is repeated on a socket with a new token', async () => {
  const { enqueueMessage, getItems, socketServer } = await startSyncHarness();
  const refuseExpiredToken = (payload) =>
    socketServer.handshakeTokens.at(-1) === 'token-1'
      ? { error: { code: 'unauthorized' } }
      : acknowledgeMessage(payload);
  socketServer.onEvent('message:send', refuseExpiredToken);

  enqueueMessage('Hello');
  await advanceTimers(2_000);

  expect(getItems()).toEqual([]);
});

test('an expiring token is renewed without a reconnect', async () => {
  const { socketServer } = await startSyncHarness();

  socketServer.emit('token:expiring', {});
  await advanceTimers();

  expect(socketServer.getPayloads('token:renew')).toEqual([{ token: 'token-2' }]);
  expect(socketServer.handshakeTokens).toEqual(['token-1']);
});

test('a refused handshake refreshes the token and connects', async () => {
  const { connectivity, socketServer } = await startSyncHarness({ isOnline: false });
  socketServer.refusedTokens.add('token-1');

  connectivity.setOnline(true);
  await advanceTimers(500);

  expect(socketServer.handshakeTokens).toEqual(['token-1', 'token-2']);
  expect(socketServer.isConnected()).toBe(true);
});

test('a failed refresh is retried', async () => {
  const { authSession, socketServer } = await startSyncHarness();
  authSession.refreshAccessToken.mockRejectedValueOnce(new Error('timeout'));

  socketServer.disconnectSockets();
  await advanceTimers(1_500);

  expect(socketServer.isConnected()).toBe(true);
});

test('a stopped sync does not reconnect', async () => {
  const { socketServer, stopSync } = await startSyncHarness();
  socketServer.disconnectSockets();

  stopSync();
  await advanceTimers(60_000);

  expect(socketServer.handshakeTokens).toEqual(['token-1']);
});
