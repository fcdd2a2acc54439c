/**
 * Holds strings only, like the real storages, so that callers serialize and encrypt as they do on a phone.
 *
 * @param {Pick<Map<string, string>, 'get' | 'set' | 'delete' | 'keys'>} entries
 */
export function createFakeStorage(entries = new Map()) {
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(`value for key "${key}" must be a string, received ${typeof value}`);
      }
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
  };
}
