import { createAuthSession } from '@/auth/auth-session';
import { createQueryClient } from '@/cache/query-client';
import { startQueryPersistence } from '@/cache/query-persistence';
import { createEncryptedStorage } from '@/security/encrypted-storage';
import { loadEncryptionKey } from '@/security/encryption-key';
import { getCachePrefix, getStatePrefix } from '@/security/storage-keys';
import { openStore } from '@/store/store';

/** Loads what the signed-in screens need before their first paint: the auth session, the store and the cache. */
export async function openAccount(services, { tokens, onEnd }) {
  const { appState, keyValueStorage, secureStorage } = services;
  const encryptionKey = await loadEncryptionKey(secureStorage, tokens.accountId);
  const openStorage = (prefix) => createEncryptedStorage({ keyValueStorage, encryptionKey, prefix });
  const stateStorage = openStorage(getStatePrefix(tokens.accountId));
  const cacheStorage = openStorage(getCachePrefix(tokens.accountId));

  const { store, persistor } = await openStore(stateStorage);
  const queryClient = createQueryClient();
  const queryPersistence = await startQueryPersistence(queryClient, cacheStorage);

  // Timers stop in the background, and the system can end the process without notice.
  const unsubscribeFromAppState = appState.subscribe((state) => {
    if (state !== 'active') {
      persistor.flush();
      queryPersistence.flush();
    }
  });

  async function close() {
    unsubscribeFromAppState();
    queryPersistence.stop();
    queryClient.clear();
    await persistor.flush();
    await Promise.all([stateStorage.close(), cacheStorage.close()]);
  }

  return { authSession: createAuthSession(services, { initialTokens: tokens, onEnd }), store, queryClient, close };
}
