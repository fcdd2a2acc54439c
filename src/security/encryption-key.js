import { base64 } from '@scure/base';

import { generateEncryptionKey } from '@/security/cipher';
import { SECURE_KEYS } from '@/security/storage-keys';

/** Returns the account's key from secure storage, and generates it on first use. */
export async function loadEncryptionKey(secureStorage, accountId) {
  const storedKey = await secureStorage.getItem(SECURE_KEYS.encryptionKey(accountId));
  if (storedKey !== null) {
    return base64.decode(storedKey);
  }
  const encryptionKey = generateEncryptionKey();
  await secureStorage.setItem(SECURE_KEYS.encryptionKey(accountId), base64.encode(encryptionKey));
  return encryptionKey;
}
