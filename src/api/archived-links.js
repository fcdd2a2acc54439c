import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['Page_ArchivedLink_']} ArchivedLinkPage */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<ArchivedLinkPage>} */
export function useArchivedLinks() {
  return usePagedQuery(queryKeys.archivedLinks, '/links/archived');
}

export function useRestoreLink(linkId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const affectedKeys = [
    queryKeys.archivedLinks,
    queryKeys.clients,
    queryKeys.notifications,
    queryKeys.linkScope(linkId),
  ];

  return useMutation({
    mutationFn: () => apiClient.patch(`/links/${linkId}`, { status: 'active' }),
    onSuccess: () => Promise.all(affectedKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey }))),
  });
}
