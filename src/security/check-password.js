import { onlineManager } from '@tanstack/react-query';

import { reauthenticate } from '@/api/auth';
import { matchesPasswordVerifier } from '@/security/password-verifier';

const isServerUnreachable = (error) => error.status === null || error.status >= 500;

/** Asks the server, or the stored verifier when the server is unreachable. Rejects on any other refusal, such as a 429. */
export async function checkPassword({ apiClient, secureStorage }, password) {
  if (onlineManager.isOnline()) {
    try {
      await reauthenticate(apiClient, password);
      return true;
    } catch (error) {
      if (error.code === 'invalid_credentials') {
        return false;
      }
      if (!isServerUnreachable(error)) {
        throw error;
      }
    }
  }
  return matchesPasswordVerifier(secureStorage, password);
}
