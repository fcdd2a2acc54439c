/**
 * Applies `update` to a query's cached data, if it has any, without making the query look fresher than it is.
 *
 * @param {import('@tanstack/react-query').QueryClient} queryClient
 * @param {unknown[]} queryKey
 * @param {(data: any) => any} update
 */
export function patchQuery(queryClient, queryKey, update) {
  const state = queryClient.getQueryState(queryKey);
  if (state?.data === undefined) {
    return;
  }
  queryClient.setQueryData(queryKey, update, { updatedAt: state.dataUpdatedAt });
  // `setQueryData` clears the flag.
  if (state.isInvalidated) {
    queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/** Patches a query of `usePagedQuery`, replacing each page's items with `updateItems(items, pageIndex)`. */
export function patchPagedQuery(queryClient, queryKey, updateItems) {
  patchQuery(queryClient, queryKey, (data) => ({
    ...data,
    pages: data.pages.map((page, pageIndex) => ({ ...page, items: updateItems(page.items, pageIndex) })),
  }));
}
