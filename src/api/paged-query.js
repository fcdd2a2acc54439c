import { useInfiniteQuery } from '@tanstack/react-query';

import { useApiClient } from '@/api/api-client-context';

/** An infinite query over a cursor-paged list route. `data.items` holds the items of all loaded pages. */
export function usePagedQuery(queryKey, path, queryOptions = {}) {
  const apiClient = useApiClient();

  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await apiClient.get(path, { params: { cursor: pageParam }, signal })).data,
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergePages,
    ...queryOptions,
  });
}

function mergePages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}
