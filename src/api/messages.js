import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/api/api-client-context';
import { getCachedClient } from '@/api/clients';
import { queryKeys } from '@/api/query-keys';
import { patchQuery } from '@/cache/patch-query';
import { getLastContiguousSequence, mergeMessages } from '@/chat/thread';

/** @typedef {import('./schema').components['schemas']['MessageDetail']} Message */

const PAGE_SIZE = 50;

/** @returns {Promise<Message[]>} */
async function fetchMessagePage(apiClient, channelId, range) {
  const { data } = await apiClient.get(`/channels/${channelId}/messages`, { params: { ...range, limit: PAGE_SIZE } });
  return data.items;
}

// The newest page is always fetched, since its read receipts and attachments can change. Any messages between it and
// the cached ones follow.
async function fetchLatestMessages(apiClient, channelId, cachedThread) {
  const newestPage = await fetchMessagePage(apiClient, channelId);
  const missedMessages = [];
  let after = getLastContiguousSequence(cachedThread);
  while (after > 0 && after + 1 < newestPage[0]?.sequence) {
    missedMessages.push(...(await fetchMessagePage(apiClient, channelId, { after })));
    after += PAGE_SIZE;
  }
  return [...missedMessages, ...newestPage];
}

function getThreadQueryOptions(apiClient, { linkId, channelId }) {
  return {
    queryKey: queryKeys.messages(linkId),
    queryFn: ({ client, queryKey }) => fetchLatestMessages(apiClient, channelId, client.getQueryData(queryKey) ?? []),
    // Merging at the moment of the write keeps older pages, and messages that arrived during the fetch.
    structuralSharing: (thread, messages) => mergeMessages(thread ?? [], messages),
    meta: { trimForStorage: (thread) => thread.slice(-PAGE_SIZE) },
  };
}

/** The link's thread: its newest messages, and the older ones that `useLoadOlderMessages` adds. */
export function useThread(channel) {
  return useQuery(getThreadQueryOptions(useApiClient(), channel));
}

/** Loads the thread in parallel with its link, by taking the channel id from the client list. */
export function usePrefetchThread(linkId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  useEffect(() => {
    const client = getCachedClient(queryClient, linkId);
    if (client) {
      queryClient.prefetchQuery(getThreadQueryOptions(apiClient, { linkId, channelId: client.chatChannelId }));
    }
  }, [apiClient, linkId, queryClient]);
}

/** `mutate` takes the oldest loaded sequence. */
export function useLoadOlderMessages({ linkId, channelId }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before) => fetchMessagePage(apiClient, channelId, { before }),
    onSuccess: (messages) =>
      patchQuery(queryClient, queryKeys.messages(linkId), (thread) => mergeMessages(thread, messages)),
  });
}
