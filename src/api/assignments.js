import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { usePagedQuery } from '@/api/paged-query';
import { queryKeys } from '@/api/query-keys';
import { patchPagedQuery } from '@/cache/patch-query';

/** @typedef {import('./schema').components['schemas']['AssignmentDetail']} Assignment */
/** @typedef {import('./schema').components['schemas']['AssignmentUpdate']} AssignmentUpdate */
/** @typedef {import('./schema').components['schemas']['Page_AssignmentDetail_']} AssignmentPage */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<AssignmentPage>} */
export function useAssignments(linkId) {
  return usePagedQuery(queryKeys.assignments(linkId), `/links/${linkId}/assignments`);
}

/**
 * `mutate` takes an `AssignmentUpdate`. Assignments are created through the outbox.
 *
 * @param {Assignment} assignment
 */
export function useUpdateAssignment({ id, linkId }) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch(`/assignments/${id}`, changes)).data,
    onSuccess: (updatedAssignment) => {
      patchPagedQuery(queryClient, queryKeys.assignments(linkId), (assignments) =>
        assignments.map((assignment) => (assignment.id === id ? updatedAssignment : assignment)),
      );
      queryClient.invalidateQueries({ queryKey: queryKeys.overviews(linkId) });
      queryClient.invalidateQueries({ queryKey: queryKeys.clients });
    },
    // A refusal means that the cached status is stale, and a request that timed out may have been applied.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.assignments(linkId) });
    },
  });
}
