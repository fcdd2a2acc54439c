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
