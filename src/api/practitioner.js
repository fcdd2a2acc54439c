import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['PractitionerResponse']} Practitioner */

/** @returns {import('@tanstack/react-query').UseQueryResult<Practitioner>} */
export function usePractitioner() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: queryKeys.practitioner,
    queryFn: async ({ signal }) => (await apiClient.get('/me', { signal })).data,
  });
}

/** `mutate` takes the fields to change. */
export function useUpdatePractitioner() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (changes) => (await apiClient.patch('/me', changes)).data,
    // Each reply holds the whole profile, so concurrent requests could undo each other's change in the cache.
    scope: { id: 'practitioner' },
    onSuccess: async (practitioner, changes) => {
      // A fetch that started before the change would overwrite it.
      await queryClient.cancelQueries({ queryKey: queryKeys.practitioner });
      queryClient.setQueryData(queryKeys.practitioner, practitioner);
      // The time zone decides which sessions are today's and which have passed.
      if ('timeZone' in changes) {
        queryClient.invalidateQueries({ queryKey: queryKeys.clients });
        queryClient.invalidateQueries({ queryKey: queryKeys.allLinkScopes });
      }
    },
  });
}
