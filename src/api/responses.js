import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';
import { patchPagedQuery, patchQuery } from '@/cache/patch-query';

/** @typedef {import('./schema').components['schemas']['Page_ResponseSummary_']} ResponsePage */
/** @typedef {import('./schema').components['schemas']['ResponseDetail']} ResponseDetail */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<ResponsePage>} */
export function useResponses(linkId) {
  return usePagedQuery(queryKeys.responses(linkId), `/links/${linkId}/responses`);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ResponseDetail>} */
export function useResponse(linkId, responseId) {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: queryKeys.response(linkId, responseId),
    queryFn: async ({ signal }) => (await apiClient.get(`/responses/${responseId}`, { signal })).data,
  });
}

export function useMarkResponseSeen(linkId, responseId) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const markSeen = (response) => (response.id === responseId ? { ...response, seenByPractitioner: true } : response);

  return useMutation({
    mutationFn: () => apiClient.post(`/responses/${responseId}/seen`),
    onSuccess: () => {
      patchQuery(queryClient, queryKeys.response(linkId, responseId), markSeen);
      // An invalidation would refetch every loaded page.
      patchPagedQuery(queryClient, queryKeys.responses(linkId), (responses) => responses.map(markSeen));
      for (const queryKey of [queryKeys.link(linkId), queryKeys.overviews(linkId), queryKeys.notifications]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** `mutate` takes whether the help request is addressed, and stays pending until the screens show the change. */
export function useUpdateHelpRequest(linkId, { id, responseId }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (isAddressed) => apiClient.patch(`/help-requests/${id}`, { addressed: isAddressed }),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.clients });
      queryClient.invalidateQueries({ queryKey: queryKeys.responses(linkId) });

      return Promise.all(
        [queryKeys.link(linkId), queryKeys.overviews(linkId), queryKeys.response(linkId, responseId)].map((queryKey) =>
          queryClient.invalidateQueries({ queryKey }),
        ),
      );
    },
  });
}
