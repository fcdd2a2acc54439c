import { useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useAppState } from '@/hooks/use-app-state';
import { selectLockReason } from '@/store/lock-slice';

/**
 * Calls `showPrompt` when the user opens the locked app. It stays silent after an idle lock, when nobody may be there,
 * and when the app merely becomes inactive, which the prompt itself causes on iOS.
 */
export function useBiometricPrompt({ isAvailable, showPrompt }) {
  const appState = useAppState();
  const lockReason = useSelector(selectLockReason);
  const isPromptDueRef = useRef(lockReason !== 'idle');

  useEffect(() => {
    if (appState === 'background') {
      isPromptDueRef.current = true;
    } else if (appState === 'active' && isAvailable && isPromptDueRef.current) {
      isPromptDueRef.current = false;
      showPrompt();
    }
  }, [appState, isAvailable, showPrompt]);
}
