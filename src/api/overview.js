import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['Overview']} Overview */
/** @typedef {import('./schema').components['schemas']['MoodHistory']} MoodHistory */

/** With a null `endDate`, the server chooses the window from the next session. */
export function getOverviewQueryOptions(apiClient, linkId, endDate = null) {
  return {
    queryKey: queryKeys.overview(linkId, endDate),
    queryFn: async ({ signal }) =>
      (await apiClient.get(`/links/${linkId}/overview`, { params: { endDate }, signal })).data,
  };
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Overview>} */
export function useOverview(linkId, endDate = null) {
  return useQuery(getOverviewQueryOptions(useApiClient(), linkId, endDate));
}

/** @returns {import('@tanstack/react-query').UseQueryResult<MoodHistory>} */
export function useMoodHistory(linkId, dayCount) {
  const apiClient = useApiClient();

  return useQuery({
    queryKey: queryKeys.moodHistory(linkId, dayCount),
    queryFn: async ({ signal }) =>
      (await apiClient.get(`/links/${linkId}/mood`, { params: { dayCount }, signal })).data,
  });
}
