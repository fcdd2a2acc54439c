import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';

export function getLinkQueryOptions(apiClient, linkId) {
  return {
    queryKey: queryKeys.link(linkId),
    queryFn: async ({ signal }) => (await apiClient.get(`/links/${linkId}`, { signal })).data,
  };
}

export function useLink(linkId) {
  return useQuery(getLinkQueryOptions(useApiClient(), linkId));
}
