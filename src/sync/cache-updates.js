import { getCachedClient } from '@/api/clients';
import { invalidateClientLists, isArchivedOnThisDevice } from '@/api/links';
import { queryKeys } from '@/api/query-keys';
import { patchPagedQuery, patchQuery } from '@/cache/patch-query';
import { applyReadReceipt, hasGap, mergeMessages, removeAttachment } from '@/chat/thread';

/**
 * Returns the functions that bring the query cache up to date after a socket event or a sent outbox item.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {string} accountId
 */
export function createCacheUpdates(queryClient, accountId) {
  function invalidateQueries(...keys) {
    keys.forEach((queryKey) => queryClient.invalidateQueries({ queryKey }));
  }

  // A reply that is in flight can predate the change and would overwrite it, so that fetch is restarted.
  function patchAndRestartFetch(queryKey, update) {
    patchQuery(queryClient, queryKey, update);
    queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  }

  function updateUnreadCount(linkId, getCount, clientChanges) {
    const hasUnreadMessages = () => getCachedClient(queryClient, linkId)?.unreadMessageCount > 0;
    const applyNewCount = (record) => ({ ...record, unreadMessageCount: getCount(record.unreadMessageCount) });
    const hadUnreadMessages = hasUnreadMessages();

    patchAndRestartFetch(queryKeys.link(linkId), applyNewCount);
    patchAndRestartFetch(queryKeys.clients, (clients) =>
      clients.map((client) => (client.linkId === linkId ? { ...applyNewCount(client), ...clientChanges } : client)),
    );
    // The server's triage order depends on whether a client has unread messages.
    if (hasUnreadMessages() !== hadUnreadMessages) {
      invalidateQueries(queryKeys.clients);
    }
  }

  function addToThread(message) {
    const queryKey = queryKeys.messages(message.linkId);
    const state = queryClient.getQueryState(queryKey);
    if (!state) {
      return;
    }
    if (state.data === undefined) {
      // The first page is still loading or has failed. The message must show nevertheless.
      queryClient.setQueryData(queryKey, [message], { updatedAt: 0 });
      return;
    }
    patchQuery(queryClient, queryKey, (thread) => mergeMessages(thread, [message]));
    if (hasGap(queryClient.getQueryData(queryKey))) {
      invalidateQueries(queryKey);
    }
  }

  function saveAssignment(assignment) {
    const { id, linkId } = assignment;
    patchPagedQuery(queryClient, queryKeys.assignments(linkId), (items, pageIndex) => {
      const otherItems = items.filter((item) => item.id !== id);
      return pageIndex === 0 ? [assignment, ...otherItems] : otherItems;
    });
    invalidateQueries(queryKeys.assignments(linkId), queryKeys.overviews(linkId), queryKeys.templates);
  }

  return {
    /** Events are not replayed, so everything that one could have changed is fetched again. */
    handleConnect() {
      queryClient.invalidateQueries();
    },

    handleNewMessage(message) {
      addToThread(message);
      if (message.senderRole === 'client') {
        updateUnreadCount(message.linkId, (count) => count + 1, { lastActivityAt: message.createdAt });
      }
    },

    handleReadReceipt(receipt) {
      patchQuery(queryClient, queryKeys.messages(receipt.linkId), (thread) => applyReadReceipt(thread, receipt));
      if (receipt.readerId === accountId) {
        updateUnreadCount(receipt.linkId, () => receipt.unreadMessageCount);
        invalidateQueries(queryKeys.notifications);
      }
    },

    handleNewNotification({ kind, refId, linkId }) {
      invalidateQueries(queryKeys.notifications);
      if (kind === 'invitation') {
        invalidateQueries(queryKeys.invitations);
      } else if (kind === 'completion') {
        invalidateQueries(
          queryKeys.clients,
          queryKeys.link(linkId),
          queryKeys.overviews(linkId),
          queryKeys.moodHistories(linkId),
          queryKeys.assignments(linkId),
          queryKeys.responses(linkId),
          queryKeys.response(linkId, refId),
        );
      }
    },

    handleFileChange({ linkId, fileId, isDeleted }) {
      invalidateQueries(queryKeys.files(linkId));
      if (isDeleted) {
        patchQuery(queryClient, queryKeys.messages(linkId), (thread) => removeAttachment(thread, fileId));
        queryClient.removeQueries({ queryKey: queryKeys.fileContent(linkId, fileId) });
      }
    },

    handleLinkChange({ linkId }) {
      invalidateClientLists(queryClient);
      // Fetching an archived link would put a refused request in the practitioner's access log.
      if (!isArchivedOnThisDevice(queryClient, linkId)) {
        invalidateQueries(queryKeys.link(linkId), queryKeys.overviews(linkId));
      }
    },

    handleItemSent({ kind }, record) {
      if (kind === 'message') {
        addToThread(record);
      } else {
        saveAssignment(record);
      }
    },

    /** These refusals reveal a change made on another device. */
    handleItemFailed({ linkId }, { code }) {
      if (code === 'messaging_disabled') {
        invalidateQueries(queryKeys.practitioner, queryKeys.link(linkId));
      } else if (code === 'not_found') {
        invalidateQueries(queryKeys.clients);
      }
    },
  };
}
