import { createBoundedCache } from '@/cache/bounded-cache';
import { getEntryKey, toEntry } from '@/cache/cache-entry';

const WRITE_INTERVAL_MS = 1_000;

const isPersistable = (query) => query.meta?.persist !== false;
const changesData = (event) =>
  event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');

/**
 * Restores the cached queries, then writes each changed query at most once per `WRITE_INTERVAL_MS`. A query with
 * `meta: { persist: false }` stays in memory.
 *
 * TanStack's whole-client persister encrypts the entire cache on every change, and its per-query persister neither
 * saves `setQueryData` updates nor has a size limit.
 */
export async function startQueryPersistence(queryClient, storage) {
  const cache = createBoundedCache(storage);
  const queryCache = queryClient.getQueryCache();
  const changedQueries = new Map();
  let timerId = null;

  for (const { queryKey, data, dataUpdatedAt } of await cache.loadEntries()) {
    queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
  }
  // Events were missed while the app was closed, so restored data is stale whatever its age.
  await queryClient.invalidateQueries({ refetchType: 'none' });

  function writeQuery(changedQuery) {
    const query = queryCache.get(changedQuery.queryHash);
    return query?.state.data !== undefined && isPersistable(query)
      ? cache.saveEntry(getEntryKey(query), toEntry(query))
      : cache.removeEntry(getEntryKey(changedQuery));
  }

  function takeChangedQueries() {
    const queries = [...changedQueries.values()];
    changedQueries.clear();
    clearTimeout(timerId);
    timerId = null;
    return queries;
  }

  async function flush() {
    for (const query of takeChangedQueries()) {
      // A failed write loses only the offline copy, and must not affect the screen that loaded the data.
      await writeQuery(query).catch(() => {});
    }
  }

  const unsubscribe = queryCache.subscribe((event) => {
    if (changesData(event) && isPersistable(event.query)) {
      changedQueries.set(event.query.queryHash, event.query);
      timerId ??= setTimeout(flush, WRITE_INTERVAL_MS);
    }
  });

  function stop() {
    unsubscribe();
    takeChangedQueries();
  }

  return { flush, stop };
}
