import { useEffect } from 'react';

import { useAuth } from '@/auth/auth-context';
import { SIGN_OUT_REASONS } from '@/auth/sign-out-reasons';
import { useAppState } from '@/hooks/use-app-state';

/** A phone that stays offline never learns of a revocation, so its auth session ends by itself. */
export function useOfflineLimit() {
  const authSession = useAuth();
  const appState = useAppState();

  useEffect(() => {
    if (appState === 'active' && authSession.hasBeenOfflineTooLong()) {
      authSession.end(SIGN_OUT_REASONS.OFFLINE_TOO_LONG);
    }
  }, [appState, authSession]);
}
