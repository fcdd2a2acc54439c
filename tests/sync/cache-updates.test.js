import { queryKeys } from '@/api/query-keys';

import { CLIENT_ID, LINK_ID } from '../support/fixtures/clients';
import { buildClientMessage, buildOwnMessage } from '../support/fixtures/messages';
import { ACCOUNT_ID } from '../support/test-environment';
import { startSyncHarness } from './sync-harness';

const CLIENTS = [
  { linkId: LINK_ID, unreadMessageCount: 2 },
  { linkId: 'link-2', unreadMessageCount: 0 },
];
const THREAD_KEY = queryKeys.messages(LINK_ID);

const isInvalidated = (queryClient, queryKey) => queryClient.getQueryState(queryKey).isInvalidated;

test('an incoming message changes one item of the client list, without a refetch', async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(queryKeys.clients, CLIENTS);

  socketServer.emit('message:new', buildClientMessage(1));

  const [sender, otherClient] = queryClient.getQueryData(queryKeys.clients);
  expect(sender.unreadMessageCount).toBe(3);
  expect(otherClient).toBe(CLIENTS[1]);
  expect(isInvalidated(queryClient, queryKeys.clients)).toBe(false);
});

test('a first unread message invalidates the client list, whose order it changes', async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(queryKeys.clients, CLIENTS);

  socketServer.emit('message:new', buildClientMessage(1, { linkId: 'link-2' }));

  expect(isInvalidated(queryClient, queryKeys.clients)).toBe(true);
});

test("the practitioner's read receipt sets the unread count", async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(queryKeys.clients, CLIENTS);

  socketServer.emit('message:read', { linkId: LINK_ID, sequence: 1, readerId: ACCOUNT_ID, unreadMessageCount: 1 });

  expect(queryClient.getQueryData(queryKeys.clients)[0].unreadMessageCount).toBe(1);
});

test("the client's read receipt marks own messages through its sequence", async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(THREAD_KEY, [buildOwnMessage(1), buildClientMessage(2), buildOwnMessage(3)]);

  socketServer.emit('message:read', { linkId: LINK_ID, sequence: 2, readerId: CLIENT_ID, unreadMessageCount: 1 });

  expect(queryClient.getQueryData(THREAD_KEY).map(({ readBy }) => readBy)).toEqual([[CLIENT_ID], [], []]);
});

test('a late copy of a message does not undo its read receipt', async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(THREAD_KEY, [buildOwnMessage(1, { readBy: [CLIENT_ID] })]);

  socketServer.emit('message:new', buildOwnMessage(1));

  expect(queryClient.getQueryData(THREAD_KEY)).toMatchObject([{ readBy: [CLIENT_ID] }]);
});

test('a message that skips a sequence invalidates the thread', async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(THREAD_KEY, [buildClientMessage(1)]);

  socketServer.emit('message:new', buildClientMessage(3));

  expect(isInvalidated(queryClient, THREAD_KEY)).toBe(true);
});

test('a thread invalidated by a reconnect stays invalidated after a new message', async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(THREAD_KEY, [buildClientMessage(1)]);
  socketServer.dropConnections();
  socketServer.acceptReconnections();

  socketServer.emit('message:new', buildClientMessage(2));

  expect(isInvalidated(queryClient, THREAD_KEY)).toBe(true);
});

test.each([
  ['notifications', queryKeys.notifications],
  ['overview', queryKeys.overview(LINK_ID)],
])('a link change on another device invalidates the %s', async (_name, queryKey) => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(queryKey, {});

  socketServer.emit('link:changed', { linkId: LINK_ID });

  expect(isInvalidated(queryClient, queryKey)).toBe(true);
});

test("a completion invalidates that client's entries and no other's", async () => {
  const { queryClient, socketServer } = await startSyncHarness();
  queryClient.setQueryData(queryKeys.responses(LINK_ID), {});
  queryClient.setQueryData(queryKeys.responses('link-2'), {});

  socketServer.emit('notification:new', {
    id: 'notification-1',
    kind: 'completion',
    refId: 'response-1',
    linkId: LINK_ID,
  });

  expect(isInvalidated(queryClient, queryKeys.responses(LINK_ID))).toBe(true);
  expect(isInvalidated(queryClient, queryKeys.responses('link-2'))).toBe(false);
});
