import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';
import { getLastContiguousSequence, mergeMessages } from '@/chat/thread';
import { patchQuery } from '@/sync/patch-query';

const PAGE_SIZE = 50;

const keepNewestPage = (thread) => thread.slice(-PAGE_SIZE);

/** @returns {Promise<import('@/chat/thread').Message[]>} */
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

/** The link's thread: its newest messages, and the older ones that `useLoadOlderMessages` adds. */
export function useThread({ linkId, channelId }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  // A refetch does not renew older pages, so they are dropped on leaving.
  useEffect(() => () => patchQuery(queryClient, queryKeys.messages(linkId), keepNewestPage), [linkId, queryClient]);

  return useQuery({
    queryKey: queryKeys.messages(linkId),
    queryFn: async ({ queryKey }) => {
      const getCachedThread = () => queryClient.getQueryData(queryKey) ?? [];
      const messages = await fetchLatestMessages(apiClient, channelId, getCachedThread());
      return mergeMessages(getCachedThread(), messages);
    },
    enabled: Boolean(channelId),
    meta: { trimForStorage: keepNewestPage },
    // The default compares by index, so loading older messages would replace every message object.
    structuralSharing: false,
  });
}

/** `mutate` takes the oldest loaded sequence. */
export function useLoadOlderMessages({ linkId, channelId }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before) => fetchMessagePage(apiClient, channelId, { before }),
    onSuccess: (messages, before) =>
      patchQuery(queryClient, queryKeys.messages(linkId), (thread) =>
        // The thread is trimmed if the screen closed meanwhile, and the page would leave a gap.
        thread[0].sequence === before ? mergeMessages(thread, messages) : thread,
      ),
  });
}
