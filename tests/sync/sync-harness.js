import { configureStore } from '@reduxjs/toolkit';
import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from '@/api/api-client';
import { createQueryClient } from '@/cache/query-client';
import { outboxReducer, selectOutboxItems } from '@/store/outbox-slice';
import { createOutbox } from '@/sync/outbox';
import { createSocketConnection } from '@/sync/socket-connection';
import { startSync } from '@/sync/start-sync';

import { CHANNEL_ID, LINK_ID } from '../support/fixtures/clients';
import { buildOwnMessage } from '../support/fixtures/messages';
import { ACCOUNT_ID, createTestEnvironment } from '../support/test-environment';

let stopSync;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-13T15:00:00Z') });
});

afterEach(() => {
  stopSync();
});

export const advanceTimers = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);
export const acknowledgeMessage = ({ id, text }) => ({ message: buildOwnMessage(1, { id, text }) });

/** Runs the sync modules without React, on fake timers. Tokens are `token-1`, `token-2` and so on. */
export async function startSyncHarness({ items = [], isOnline = true } = {}) {
  const { services, api, socketServer } = createTestEnvironment();
  const { connectivity, transport } = services;
  let tokenNumber = 1;
  const authSession = {
    getAccessToken: () => `token-${tokenNumber}`,
    refreshAccessToken: jest.fn(async () => {
      tokenNumber += 1;
    }),
  };
  const store = configureStore({ reducer: { outbox: outboxReducer }, preloadedState: { outbox: { items } } });
  const outbox = createOutbox(store);
  const queryClient = createQueryClient();
  const onItemFailed = jest.fn();

  connectivity.setOnline(isOnline);
  connectivity.subscribe((value) => onlineManager.setOnline(value));
  socketServer.onEvent('message:send', acknowledgeMessage);
  stopSync = startSync({
    accountId: ACCOUNT_ID,
    apiClient: createApiClient(transport, authSession),
    connection: createSocketConnection({ transport, ...authSession }),
    queryClient,
    store,
    onItemFailed,
  });
  await advanceTimers();

  return {
    api,
    authSession,
    connectivity,
    onItemFailed,
    outbox,
    queryClient,
    socketServer,
    stopSync,
    getItems: () => selectOutboxItems(store.getState()),
    getSentTexts: () => socketServer.getPayloads('message:send').map(({ text }) => text),
    enqueueMessage: (text, linkId = LINK_ID) => outbox.enqueueMessage({ linkId, channelId: CHANNEL_ID, text }),
    enqueueAssignment: (request) =>
      outbox.enqueueAssignment({
        linkId: LINK_ID,
        title: 'Gratitude journal',
        category: 'gratitude',
        clientTimeZone: 'Asia/Tokyo',
        request: { linkId: LINK_ID, templateId: 'template-1', recurrence: 'once', ...request },
      }),
  };
}
