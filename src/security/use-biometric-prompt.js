import { useCallback, useEffect, useRef } from 'react';
import { useSelector } from 'react-redux';

import { useAppState } from '@/hooks/use-app-state';
import { selectLockReason } from '@/store/lock-slice';

/**
 * Calls the async `authenticate` when the user opens the locked app, and returns the function that calls it on request.
 * It does not prompt after an idle lock, when the user may be absent, or after a state change that the prompt itself can
 * cause: `inactive` on iOS, and `background` where Android shows the prompt in an activity of its own.
 */
export function useBiometricPrompt({ isAvailable, authenticate }) {
  const appState = useAppState();
  const lockReason = useSelector(selectLockReason);
  const isPromptDueRef = useRef(lockReason !== 'idle');
  const isPromptOpenRef = useRef(false);

  const showPrompt = useCallback(() => {
    isPromptDueRef.current = false;
    isPromptOpenRef.current = true;
    authenticate().finally(() => {
      isPromptOpenRef.current = false;
    });
  }, [authenticate]);

  useEffect(() => {
    if (appState === 'background' && !isPromptOpenRef.current) {
      isPromptDueRef.current = true;
    } else if (appState === 'active' && isAvailable && isPromptDueRef.current) {
      showPrompt();
    }
  }, [appState, isAvailable, showPrompt]);

  return showPrompt;
}
