import { parseEntry, serializeEntry } from '@/cache/cache-entry';

// Lengths are in characters of JSON. Every entry is decrypted at launch, so these also bound the launch time.
const CACHE_LIMITS = { maxEntryCount: 300, maxEntryLength: 400_000, maxTotalLength: 1_500_000 };

// The profile and the top-level lists have one-part keys. An offline launch needs them most.
const isTopLevel = ({ queryKey }) => queryKey.length === 1;

function compareRetentionPriority(first, second) {
  return Number(isTopLevel(second)) - Number(isTopLevel(first)) || second.dataUpdatedAt - first.dataUpdatedAt;
}

/** Keeps cache entries in `storage` within `CACHE_LIMITS`, and evicts the least recently updated first. */
export function createBoundedCache(storage) {
  const summariesByKey = new Map();

  function recordSummary(key, { queryKey, dataUpdatedAt }, text) {
    summariesByKey.set(key, { key, queryKey, dataUpdatedAt, length: text.length });
  }

  function removeEntry(key) {
    summariesByKey.delete(key);
    return storage.removeItem(key);
  }

  async function evictEntries() {
    const summaries = [...summariesByKey.values()].sort(compareRetentionPriority);
    let totalLength = summaries.reduce((sum, summary) => sum + summary.length, 0);
    while (summaries.length > CACHE_LIMITS.maxEntryCount || totalLength > CACHE_LIMITS.maxTotalLength) {
      const summary = summaries.pop();
      totalLength -= summary.length;
      await removeEntry(summary.key);
    }
  }

  async function loadEntry(key) {
    const text = await storage.getItem(key);
    const entry = parseEntry(text);
    if (entry === null) {
      await removeEntry(key);
    } else {
      recordSummary(key, entry, text);
    }
    return entry;
  }

  async function loadEntries() {
    const keys = await storage.getAllKeys();
    const entries = await Promise.all(keys.map(loadEntry));
    return entries.filter((entry) => entry !== null);
  }

  async function saveEntry(key, entry) {
    const text = serializeEntry(entry);
    if (text.length > CACHE_LIMITS.maxEntryLength) {
      await removeEntry(key);
      return;
    }
    await storage.setItem(key, text);
    recordSummary(key, entry, text);
    await evictEntries();
  }

  return { loadEntries, saveEntry, removeEntry };
}
