import { equalBytes, randomBytes } from '@noble/ciphers/utils.js';
import { pbkdf2Async } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';

import { SECURE_KEYS } from '@/security/storage-keys';

// Hermes has no JIT, so the count is modest. The Keychain and the limit on wrong passwords protect the verifier.
const ITERATION_COUNT = 5_000;
const SALT_BYTES = 16;

/** @typedef {{ salt: string, hash: string, iterationCount: number }} PasswordVerifier */

// Normalized as on the server, since keyboards encode an accented letter in different ways.
function hashPassword(password, salt, iterationCount) {
  return pbkdf2Async(sha256, password.normalize('NFC'), salt, { c: iterationCount });
}

/** @returns {Promise<PasswordVerifier>} */
export async function createPasswordVerifier(password) {
  const salt = randomBytes(SALT_BYTES);
  const hash = await hashPassword(password, salt, ITERATION_COUNT);
  return { salt: base64.encode(salt), hash: base64.encode(hash), iterationCount: ITERATION_COUNT };
}

export function savePasswordVerifier(secureStorage, passwordVerifier) {
  return secureStorage.setItem(SECURE_KEYS.passwordVerifier, JSON.stringify(passwordVerifier));
}

export async function matchesPasswordVerifier(secureStorage, password) {
  const { salt, hash, iterationCount } = JSON.parse(await secureStorage.getItem(SECURE_KEYS.passwordVerifier));
  return equalBytes(await hashPassword(password, base64.decode(salt), iterationCount), base64.decode(hash));
}
