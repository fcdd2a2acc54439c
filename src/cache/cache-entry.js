import { sha256 } from '@noble/hashes/sha2.js';
import { hex, utf8 } from '@scure/base';

/** Increment when the shape of cached data changes. Entries of another version are dropped and fetched again. */
const CACHE_VERSION = 1;

/** @typedef {{ queryKey: unknown[], data: unknown, dataUpdatedAt: number }} CacheEntry */

/** Storage keys are not encrypted, so they hold only a hash of the query key. */
export function getEntryKey(query) {
  return hex.encode(sha256(utf8.decode(query.queryHash)));
}

function keepFirstPage(data) {
  const isInfiniteData = Array.isArray(data?.pages) && Array.isArray(data.pageParams);
  return isInfiniteData ? { ...data, pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/**
 * A query whose data grows without limit chooses the part to store with `meta.trimForStorage(data)`.
 *
 * @returns {CacheEntry}
 */
export function toEntry({ queryKey, state, meta }) {
  const trimForStorage = meta?.trimForStorage ?? keepFirstPage;
  return { queryKey, data: trimForStorage(state.data), dataUpdatedAt: state.dataUpdatedAt };
}

export function serializeEntry(entry) {
  return JSON.stringify({ version: CACHE_VERSION, ...entry });
}

/** @returns {CacheEntry | null} `null` when `text` is `null` or of another version. */
export function parseEntry(text) {
  const entry = JSON.parse(text);
  return entry?.version === CACHE_VERSION ? entry : null;
}
