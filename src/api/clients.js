import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';

export function getClientsQueryOptions(apiClient) {
  return {
    queryKey: queryKeys.clients,
    queryFn: async ({ signal }) => (await apiClient.get('/clients', { signal })).data.items,
  };
}

export function useClients() {
  return useQuery(getClientsQueryOptions(useApiClient()));
}
