import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiClient } from '@/api/api-client-context';
import { getClientsQueryOptions } from '@/api/clients';
import { getLinkQueryOptions } from '@/api/links';
import { getOverviewQueryOptions } from '@/api/overview';
import { getTemplatesQueryOptions } from '@/api/templates';
import { useDateFormatter } from '@/hooks/use-date-formatter';

/** Keeps what today's sessions need in the cache, so that it can be read without a connection. */
export function useOfflinePrefetch() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { getDate, today } = useDateFormatter();
  // `dataUpdatedAt` changes with each fetch of the list, and not with a patch from a socket event.
  const { data: todayLinkIds, dataUpdatedAt } = useQuery({
    ...getClientsQueryOptions(apiClient),
    select: (clients) =>
      clients
        .filter(({ nextSessionAt }) => nextSessionAt && getDate(nextSessionAt) === today)
        .map(({ linkId }) => linkId),
  });

  useEffect(() => {
    // Templates rarely change, so only an invalidation makes them stale here.
    queryClient.prefetchQuery({ ...getTemplatesQueryOptions(apiClient), staleTime: Infinity });
    for (const linkId of todayLinkIds ?? []) {
      queryClient.prefetchQuery(getLinkQueryOptions(apiClient, linkId));
      queryClient.prefetchQuery(getOverviewQueryOptions(apiClient, linkId));
    }
  }, [apiClient, dataUpdatedAt, queryClient, todayLinkIds]);
}
