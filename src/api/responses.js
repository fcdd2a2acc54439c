import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';
import { patchQuery } from '@/sync/patch-query';

/** @typedef {import('./schema').paths['/links/{link_id}/responses']['get']['responses'][200]['content']['application/json']} ResponsePage */
/** @typedef {import('./schema').paths['/responses/{response_id}']['get']['responses'][200]['content']['application/json']} ResponseDetail */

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
      patchQuery(queryClient, queryKeys.responses(linkId), (data) => ({
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: page.items.map(markSeen) })),
      }));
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
