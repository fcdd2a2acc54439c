import { SECURE_KEYS } from '@/security/storage-keys';

export const MAX_WRONG_PASSWORD_COUNT = 5;

/** Resolves to the new count, which survives a restart. */
export async function incrementWrongPasswordCount(secureStorage) {
  const count = Number(await secureStorage.getItem(SECURE_KEYS.wrongPasswordCount)) + 1;
  await secureStorage.setItem(SECURE_KEYS.wrongPasswordCount, String(count));
  return count;
}

export function resetWrongPasswordCount(secureStorage) {
  return secureStorage.removeItem(SECURE_KEYS.wrongPasswordCount);
}
