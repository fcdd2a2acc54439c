import { itemAttempted, itemFailed, itemRemoved, itemRequeued, selectOutboxItems } from '@/store/outbox-slice';
import { getNextRetry } from '@/sync/retry-policy';

/** @typedef {import('@/store/outbox-slice').OutboxItem} OutboxItem */

/**
 * @typedef {object} Sender
 * @property {() => boolean} isReady Whether its connection is up.
 * @property {(item: OutboxItem) => Promise<object>} send Idempotent. Resolves to the stored record.
 */

/**
 * Sends the outbox: one item at a time per link, oldest first, and links independently of each other.
 *
 * @param {object} dependencies
 * @param {import('@reduxjs/toolkit').Store} dependencies.store
 * @param {Record<OutboxItem['kind'], Sender>} dependencies.senders
 * @param {(item: OutboxItem, record: object) => void} dependencies.onItemSent Runs before the item is removed.
 * @param {(item: OutboxItem, error: Error) => void} dependencies.onItemFailed
 */
export function createOutboxProcessor({ store, senders, onItemSent, onItemFailed }) {
  const sendingLinkIds = new Set();
  const retriesByItemId = new Map();
  const retryTimersByItemId = new Map();
  let unsubscribeFromStore = null;
  let processedItems = null;

  function sendNextItems() {
    if (!unsubscribeFromStore) {
      return;
    }
    processedItems = selectOutboxItems(store.getState());
    const nextItems = getFirstUnfailedItemPerLink(processedItems).filter(
      ({ id, kind, linkId }) => !sendingLinkIds.has(linkId) && !retryTimersByItemId.has(id) && senders[kind].isReady(),
    );
    // `sendItem` dispatches, which re-enters this function, so every link is claimed first.
    nextItems.forEach(({ linkId }) => sendingLinkIds.add(linkId));
    nextItems.forEach(sendItem);
  }

  async function sendItem(item) {
    store.dispatch(itemAttempted(item.id));
    const { record, error } = await senders[item.kind].send(item).then(
      (record) => ({ record }),
      (error) => ({ error }),
    );
    if (!unsubscribeFromStore) {
      // The account may have signed out. The next start repeats the item.
      sendingLinkIds.delete(item.linkId);
      return;
    }
    if (error) {
      retryOrFailItem(item, error);
    } else {
      retriesByItemId.delete(item.id);
      onItemSent(item, record);
      store.dispatch(itemRemoved(item.id));
    }
    sendingLinkIds.delete(item.linkId);
    sendNextItems();
  }

  function retryOrFailItem(item, error) {
    const retry = getNextRetry(error, retriesByItemId.get(item.id));
    if (!retry) {
      retriesByItemId.delete(item.id);
      // No screen lists a cancellation: its assignment stays listed and can be cancelled there.
      store.dispatch(
        item.kind === 'cancellation' ? itemRemoved(item.id) : itemFailed({ itemId: item.id, errorCode: error.code }),
      );
      onItemFailed(item, error);
      return;
    }
    const timer = setTimeout(() => {
      clearRetryTimer(item.id);
      sendNextItems();
    }, retry.delayMs);
    retriesByItemId.set(item.id, retry);
    retryTimersByItemId.set(item.id, timer);
    store.dispatch(itemRequeued(item.id));
  }

  function clearRetryTimer(itemId) {
    clearTimeout(retryTimersByItemId.get(itemId));
    retryTimersByItemId.delete(itemId);
  }

  return {
    start() {
      // An item is still `sending` when the app was killed or the auth session ended during its request.
      selectOutboxItems(store.getState())
        .filter(({ status }) => status === 'sending')
        .forEach(({ id }) => store.dispatch(itemRequeued(id)));
      unsubscribeFromStore = store.subscribe(() => {
        if (selectOutboxItems(store.getState()) !== processedItems) {
          sendNextItems();
        }
      });
      sendNextItems();
    },

    /** Call when a connection comes up. Skips the remaining backoff, except for a rate limit. */
    resume() {
      [...retryTimersByItemId.keys()]
        .filter((itemId) => !retriesByItemId.get(itemId).isRateLimited)
        .forEach(clearRetryTimer);
      sendNextItems();
    },

    stop() {
      unsubscribeFromStore?.();
      unsubscribeFromStore = null;
      [...retryTimersByItemId.keys()].forEach(clearRetryTimer);
    },
  };
}

function getFirstUnfailedItemPerLink(items) {
  const itemsByLinkId = new Map();
  for (const item of items) {
    if (item.status !== 'failed' && !itemsByLinkId.has(item.linkId)) {
      itemsByLinkId.set(item.linkId, item);
    }
  }
  return [...itemsByLinkId.values()];
}
