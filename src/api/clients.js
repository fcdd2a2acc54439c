import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';
import { queryKeys } from '@/api/query-keys';

/** @typedef {import('./schema').components['schemas']['ClientSummary']} ClientSummary */

export function getClientsQueryOptions(apiClient) {
  return {
    queryKey: queryKeys.clients,
    queryFn: async ({ signal }) => (await apiClient.get('/clients', { signal })).data.items,
  };
}

/** @returns {ClientSummary | undefined} */
export function getCachedClient(queryClient, linkId) {
  return queryClient.getQueryData(queryKeys.clients)?.find((client) => client.linkId === linkId);
}

/** @returns {import('@tanstack/react-query').UseQueryResult<ClientSummary[]>} The active clients in triage order. */
export function useClients() {
  return useQuery(getClientsQueryOptions(useApiClient()));
}
