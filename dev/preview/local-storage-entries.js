/** The `localStorage` entries under `namespace`, as the part of `Map` that a fake storage uses. */
export function createLocalStorageEntries(namespace) {
  const prefix = `${namespace}/`;
  return {
    get: (key) => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: (key) => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
