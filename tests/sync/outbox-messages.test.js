import { acknowledgeMessage, advanceTimers, startSyncHarness } from './sync-harness';

const loseAcknowledgement = () => new Promise(() => {});
const refuseText = (refusedText, error) => (payload) =>
  payload.text === refusedText ? { error } : acknowledgeMessage(payload);

test('a lost acknowledgement is retried with the same id', async () => {
  const { enqueueMessage, getItems, socketServer } = await startSyncHarness();
  socketServer.onEvent('message:send', jest.fn(acknowledgeMessage).mockImplementationOnce(loseAcknowledgement));

  const itemId = enqueueMessage('Hello');
  await advanceTimers(16_000);

  expect(socketServer.getPayloads('message:send').map(({ id }) => id)).toEqual([itemId, itemId]);
  expect(getItems()).toEqual([]);
});

test('messages queued offline are sent in order when the connection returns', async () => {
  const { connectivity, enqueueMessage, getSentTexts } = await startSyncHarness({ isOnline: false });
  ['First', 'Second', 'Third'].forEach((text) => enqueueMessage(text));

  connectivity.setOnline(true);
  await advanceTimers();

  expect(getSentTexts()).toEqual(['First', 'Second', 'Third']);
});

test('an unacknowledged message blocks only its own client’s messages', async () => {
  const { enqueueMessage, getSentTexts, socketServer } = await startSyncHarness();
  socketServer.onEvent('message:send', loseAcknowledgement);

  enqueueMessage('First');
  enqueueMessage('Second');
  enqueueMessage('Other client', 'link-2');
  await advanceTimers();

  expect(getSentTexts()).toEqual(['First', 'Other client']);
});

test('a message to an archived link fails with the reason, and the others are sent', async () => {
  const { enqueueMessage, getItems, getSentTexts, socketServer } = await startSyncHarness();
  socketServer.onEvent('message:send', refuseText('Archived', { code: 'not_found' }));

  enqueueMessage('Archived');
  enqueueMessage('Other client', 'link-2');
  await advanceTimers(60_000);

  expect(getSentTexts()).toEqual(['Archived', 'Other client']);
  expect(getItems()).toMatchObject([{ status: 'failed', errorCode: 'not_found', payload: { text: 'Archived' } }]);
});

test.each(['internal_error', 'service_unavailable'])(
  'a permanent %s is retried five times, then the item fails and later items are sent',
  async (code) => {
    const { enqueueMessage, getItems, getSentTexts, socketServer } = await startSyncHarness();
    socketServer.onEvent('message:send', refuseText('Broken', { code }));

    enqueueMessage('Broken');
    enqueueMessage('Later');
    await advanceTimers(60_000);

    expect(getSentTexts()).toEqual([...Array(6).fill('Broken'), 'Later']);
    expect(getItems()).toMatchObject([{ status: 'failed', errorCode: code }]);
  },
);

test('a retried item gets five more retries', async () => {
  const { enqueueMessage, getSentTexts, outbox, socketServer } = await startSyncHarness();
  socketServer.onEvent('message:send', refuseText('Broken', { code: 'internal_error' }));
  const itemId = enqueueMessage('Broken');
  await advanceTimers(60_000);

  outbox.retryItem(itemId);
  await advanceTimers(60_000);

  expect(getSentTexts()).toHaveLength(12);
});

test('a rate limit holds across a reconnect', async () => {
  const { enqueueMessage, getSentTexts, socketServer } = await startSyncHarness();
  socketServer.onEvent('message:send', refuseText('Hello', { code: 'rate_limited', retryAfterSeconds: 10 }));
  enqueueMessage('Hello');
  await advanceTimers();

  socketServer.dropConnections();
  socketServer.acceptReconnections();
  await advanceTimers(9_999);

  expect(getSentTexts()).toEqual(['Hello']);
});

test('an item that a kill left sending is queued again', async () => {
  const item = { id: 'item-1', kind: 'message', linkId: 'link-1', status: 'sending', payload: { text: 'Hello' } };

  const { getItems } = await startSyncHarness({ items: [item], isOnline: false });

  expect(getItems()).toMatchObject([{ id: 'item-1', status: 'queued' }]);
});

test('the end of the auth session keeps an item in flight and sends no other', async () => {
  const { enqueueMessage, getItems, getSentTexts, socketServer, stopSync } = await startSyncHarness();
  socketServer.onEvent('message:send', loseAcknowledgement);
  enqueueMessage('First');
  enqueueMessage('Second');

  stopSync();
  await advanceTimers(60_000);

  expect(getSentTexts()).toEqual(['First']);
  expect(getItems()).toHaveLength(2);
});
