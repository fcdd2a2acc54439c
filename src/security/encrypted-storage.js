import { decryptText, encryptText } from '@/security/cipher';

/**
 * An encrypted view of the keys that start with `prefix`. Writes are applied in call order.
 *
 * @param {{ keyValueStorage: import('@/services/interfaces').KeyValueStorage, encryptionKey: Uint8Array, prefix: string }} options
 */
export function createEncryptedStorage({ keyValueStorage, encryptionKey, prefix }) {
  let lastWrite = Promise.resolve();
  let isClosed = false;

  function enqueueWrite(write) {
    if (isClosed) {
      return Promise.resolve();
    }
    const result = lastWrite.then(write);
    // The caller receives the failure through `result`; later writes still run.
    lastWrite = result.catch(() => {});
    return result;
  }

  return {
    /** Resolves to `null` for a corrupt value, which no retry can recover. A read failure rejects. */
    async getItem(key) {
      const ciphertext = await keyValueStorage.getItem(prefix + key);
      if (ciphertext === null) {
        return null;
      }
      try {
        return decryptText(encryptionKey, prefix + key, ciphertext);
      } catch {
        return null;
      }
    },

    setItem: (key, value) =>
      enqueueWrite(async () =>
        keyValueStorage.setItem(prefix + key, await encryptText(encryptionKey, prefix + key, value)),
      ),

    removeItem: (key) => enqueueWrite(() => keyValueStorage.removeItem(prefix + key)),

    async getAllKeys() {
      const keys = await keyValueStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },

    /** Finishes the queued writes and drops later ones, so that a late reply cannot undo a wipe. */
    close() {
      isClosed = true;
      return lastWrite;
    },
  };
}
