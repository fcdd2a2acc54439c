import { v4 as createUuid } from 'uuid';

import { itemAdded, itemRemoved, itemRequeued, selectOutboxItem } from '@/store/outbox-slice';

/** Returns the commands that screens use. They only change the store; the outbox processor does the sending. */
export function createOutbox(store) {
  // Undo remains available after a sent item is removed from the store.
  const assignmentItemsById = new Map();

  function enqueueItem(kind, linkId, payload) {
    const item = { id: createUuid(), kind, linkId, createdAt: new Date().toISOString(), payload };
    store.dispatch(itemAdded(item));
    return item;
  }

  return {
    /**
     * @param {object} message
     * @param {string} message.linkId
     * @param {string} message.channelId
     * @param {string} message.text
     * @param {object | null} [message.attachment] An uploaded SharedFile.
     * @param {{ responseId: string, title: string, entryDate: string, excerpt: string } | null} [message.quote]
     * @returns {string} The item id, which becomes the message id.
     */
    enqueueMessage({ linkId, channelId, text, attachment = null, quote = null }) {
      return enqueueItem('message', linkId, { channelId, text, attachment, quote }).id;
    },

    /**
     * @param {object} assignment
     * @param {string} assignment.linkId
     * @param {string} assignment.title
     * @param {string} assignment.category
     * @param {string} assignment.clientTimeZone
     * @param {object} assignment.request The body of `POST /assignments`.
     * @returns {string} The item id, which becomes the assignment's `idempotencyKey`.
     */
    enqueueAssignment({ linkId, title, category, clientTimeZone, request }) {
      const item = enqueueItem('assignment', linkId, { title, category, clientTimeZone, request });
      assignmentItemsById.set(item.id, item);
      return item.id;
    },

    /** Deletes the item if the server cannot hold it; otherwise queues its cancellation on the server. */
    undoAssignment(itemId) {
      const unsentItem = selectOutboxItem(store.getState(), itemId);
      const assignmentItem = unsentItem ?? assignmentItemsById.get(itemId);
      assignmentItemsById.delete(itemId);
      store.dispatch(itemRemoved(itemId));

      const isOnlyOnDevice = unsentItem && (!unsentItem.wasAttempted || unsentItem.status === 'failed');
      if (assignmentItem && !isOnlyOnDevice) {
        enqueueItem('cancellation', assignmentItem.linkId, { ...assignmentItem.payload, idempotencyKey: itemId });
      }
    },

    retryItem(itemId) {
      store.dispatch(itemRequeued(itemId));
    },

    deleteItem(itemId) {
      assignmentItemsById.delete(itemId);
      store.dispatch(itemRemoved(itemId));
    },
  };
}
