import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { usePractitioner } from '@/api/practitioner';
import { startIdleTimer } from '@/security/idle-timer';
import { useServices } from '@/services/services-context';
import { appLocked, selectIsLocked } from '@/store/lock-slice';

// Applies until the profile has loaded.
const SHORTEST_DELAY_MINUTES = 1;

/** Locks the app after the practitioner's auto-lock delay. Returns the function that reports a touch or keystroke. */
export function useAutoLock() {
  const { appState } = useServices();
  const dispatch = useDispatch();
  const isLocked = useSelector(selectIsLocked);
  const delayMinutes = usePractitioner().data?.autoLockMinutes ?? SHORTEST_DELAY_MINUTES;
  const idleTimerRef = useRef(null);

  useEffect(() => {
    if (isLocked) {
      return undefined;
    }
    let previousAppState = appState.getState();
    const idleTimer = startIdleTimer({
      delayMs: delayMinutes * 60_000,
      onTimeout: () => dispatch(appLocked(previousAppState === 'active' ? 'idle' : 'background')),
    });
    const unsubscribe = appState.subscribe((state) => {
      idleTimer.checkTimeout();
      previousAppState = state;
    });
    idleTimerRef.current = idleTimer;
    return () => {
      unsubscribe();
      idleTimer.stop();
    };
  }, [appState, delayMinutes, dispatch, isLocked]);

  return useCallback(() => idleTimerRef.current?.recordActivity(), []);
}
