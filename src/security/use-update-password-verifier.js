import { useCallback } from 'react';

import { createPasswordVerifier, savePasswordVerifier } from '@/security/password-verifier';
import { useServices } from '@/services/services-context';

/** Returns the function to await after a password change, so that the new password unlocks the app offline. */
export function useUpdatePasswordVerifier() {
  const { secureStorage } = useServices();
  return useCallback(
    async (newPassword) => savePasswordVerifier(secureStorage, await createPasswordVerifier(newPassword)),
    [secureStorage],
  );
}
