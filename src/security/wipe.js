import { CACHE_PREFIX, getStatePrefix, INSTALLATION_MARKER_KEY, SECURE_KEYS } from '@/security/storage-keys';

async function removeKeysWithPrefix(storage, prefix) {
  const keys = await storage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(prefix)).map((key) => storage.removeItem(key)));
}

/** Removes the tokens, the password verifier and the cache. Each account's outbox and drafts stay. */
export async function wipeAuthSession({ secureStorage, keyValueStorage }) {
  await secureStorage.removeItem(SECURE_KEYS.authSession);
  await secureStorage.removeItem(SECURE_KEYS.passwordVerifier);
  await secureStorage.removeItem(SECURE_KEYS.wrongPasswordCount);
  await removeKeysWithPrefix(keyValueStorage, CACHE_PREFIX);
}

/** Removes one account's outbox, drafts and encryption key. */
export async function wipeAccountState({ secureStorage, keyValueStorage }, accountId) {
  await secureStorage.removeItem(SECURE_KEYS.encryptionKey(accountId));
  await removeKeysWithPrefix(keyValueStorage, getStatePrefix(accountId));
}

/** The iOS Keychain outlives an uninstall, and its entries must not sign the next installation in. */
export async function wipePreviousInstallation({ secureStorage, keyValueStorage }) {
  if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
    await removeKeysWithPrefix(secureStorage, '');
  }
}
