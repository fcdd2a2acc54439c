import { focusManager, onlineManager } from '@tanstack/react-query';

import { fileDeleted } from '@/store/drafts-slice';
import { createCacheUpdates } from '@/sync/cache-updates';
import { createOutboxProcessor } from '@/sync/outbox-processor';
import { createOutboxSenders } from '@/sync/outbox-senders';

/**
 * Keeps the socket open while online, sends the outbox, and applies both to the query cache.
 *
 * @param {object} dependencies
 * @param {string} dependencies.accountId
 * @param {import('axios').AxiosInstance} dependencies.apiClient
 * @param {import('@/sync/socket-connection').SocketConnection} dependencies.connection
 * @param {import('@tanstack/react-query').QueryClient} dependencies.queryClient
 * @param {import('@reduxjs/toolkit').Store} dependencies.store
 * @param {(item: import('@/store/outbox-slice').OutboxItem, error: Error) => void} dependencies.onItemFailed
 * @returns {() => void} `stopSync`
 */
export function startSync({ accountId, apiClient, connection, queryClient, store, onItemFailed }) {
  const cacheUpdates = createCacheUpdates(queryClient, accountId);
  const processor = createOutboxProcessor({
    store,
    senders: createOutboxSenders({ apiClient, connection, isOnline: () => onlineManager.isOnline() }),
    onItemSent: cacheUpdates.handleItemSent,
    onItemFailed: (item, error) => {
      onItemFailed(item, error);
      cacheUpdates.handleItemFailed(item, error);
    },
  });

  function updateConnection() {
    if (onlineManager.isOnline()) {
      connection.open();
      processor.resume();
    } else {
      connection.close();
    }
  }

  const unsubscribers = [
    connection.subscribe('connect', cacheUpdates.handleConnect),
    connection.subscribe('connect', processor.resume),
    connection.subscribe('message:new', cacheUpdates.handleNewMessage),
    connection.subscribe('message:read', cacheUpdates.handleReadReceipt),
    connection.subscribe('notification:new', cacheUpdates.handleNewNotification),
    connection.subscribe('file:changed', cacheUpdates.handleFileChange),
    connection.subscribe('file:changed', ({ fileId, isDeleted }) => isDeleted && store.dispatch(fileDeleted(fileId))),
    connection.subscribe('link:changed', cacheUpdates.handleLinkChange),
    onlineManager.subscribe(updateConnection),
    // The system closes a background app's socket, and a returning user should not wait for the backoff.
    focusManager.subscribe((isFocused) => isFocused && updateConnection()),
  ];
  processor.start();
  updateConnection();

  return function stopSync() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    processor.stop();
    connection.close();
  };
}
