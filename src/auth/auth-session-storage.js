import { savePasswordVerifier } from '@/security/password-verifier';
import { INSTALLATION_MARKER_KEY, SECURE_KEYS } from '@/security/storage-keys';

/** @typedef {{ accountId: string, accessToken: string, refreshToken: string, receivedAt: number }} Tokens */

/** @returns {Promise<Tokens | null>} */
export async function loadTokens(secureStorage) {
  return JSON.parse(await secureStorage.getItem(SECURE_KEYS.authSession));
}

/** @returns {Tokens} */
export function toTokens({ accountId, accessToken, refreshToken }) {
  return { accountId, accessToken, refreshToken, receivedAt: Date.now() };
}

export function saveTokens(secureStorage, tokens) {
  return secureStorage.setItem(SECURE_KEYS.authSession, JSON.stringify(tokens));
}

/**
 * Stores everything that a later launch needs. The tokens come last, since their presence means "signed in".
 *
 * @returns {Promise<Tokens>}
 */
export async function saveSignIn({ secureStorage, keyValueStorage }, { tokenReply, passwordVerifier }) {
  const tokens = toTokens(tokenReply);
  await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  await savePasswordVerifier(secureStorage, passwordVerifier);
  await saveTokens(secureStorage, tokens);
  return tokens;
}
