import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';
import { patchQuery } from '@/cache/patch-query';

/** @typedef {import('./schema').components['schemas']['LinkDetail']} ClientLink */

const getArchiveMutationKey = (linkId) => ['archive-link', linkId];

export function getLinkQueryOptions(apiClient, linkId) {
  return {
    queryKey: queryKeys.link(linkId),
    queryFn: async ({ signal }) => (await apiClient.get(`/links/${linkId}`, { signal })).data,
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ClientLink>} */
export function useLink(linkId) {
  return useQuery(getLinkQueryOptions(useApiClient(), linkId));
}

/** `mutate` takes the fields to change. */
export function useUpdateLink(linkId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch(`/links/${linkId}`, changes)).data,
    onSuccess: async (link) => {
      // A fetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.link(linkId) });
      queryClient.setQueryData(queryKeys.link(linkId), link);
      // The next session determines the overview's window.
      queryClient.invalidateQueries({ queryKey: queryKeys.overviews(linkId) });
      invalidateClientLists(queryClient);
    },
  });
}

/** `onArchived` runs before the cache changes, so that the caller can leave the client's screens first. */
export function useArchiveLink(linkId, { onArchived }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationKey: getArchiveMutationKey(linkId),
    mutationFn: async () => (await apiClient.patch(`/links/${linkId}`, { status: 'archived' })).data,
    onSuccess: (link) => {
      onArchived();
      queryClient.setQueryData(queryKeys.link(linkId), link);
      removeClientFromLists(queryClient, linkId);
    },
  });
}

/** Whether this device is archiving the link, or has archived it and still shows its screens. */
export function isArchivedOnThisDevice(queryClient, linkId) {
  return (
    queryClient.isMutating({ mutationKey: getArchiveMutationKey(linkId) }) > 0 ||
    queryClient.getQueryData(queryKeys.link(linkId))?.status === 'archived'
  );
}

/** Invalidates every list that names clients. */
export function invalidateClientLists(queryClient) {
  for (const queryKey of [queryKeys.clients, queryKeys.archivedLinks, queryKeys.invitations, queryKeys.notifications]) {
    queryClient.invalidateQueries({ queryKey });
  }
}

function removeClientFromLists(queryClient, linkId) {
  patchQuery(queryClient, queryKeys.clients, (clients) => clients.filter((client) => client.linkId !== linkId));
  invalidateClientLists(queryClient);
}

/** Removes an archived link's data from the query cache, and thereby from the device. */
export function removeLinkQueries(queryClient, linkId) {
  queryClient.removeQueries({ queryKey: queryKeys.linkScope(linkId) });
  removeClientFromLists(queryClient, linkId);
}
