// Shipped releases have stored data under these keys. Renaming one needs a migration.

export const SECURE_KEYS = {
  authSession: 'auth-session',
  passwordVerifier: 'password-verifier',
  wrongPasswordCount: 'wrong-password-count',
  encryptionKey: (accountId) => `encryption-key.${accountId}`,
};

/** In key-value storage, which an uninstall erases. Keychain entries without it are from an earlier installation. */
export const INSTALLATION_MARKER_KEY = 'installation-marker';

export const getStatePrefix = (accountId) => `state.${accountId}.`;

export const CACHE_PREFIX = 'cache.';
export const getCachePrefix = (accountId) => `${CACHE_PREFIX}${accountId}.`;
