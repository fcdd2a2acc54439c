import { useEffect, useReducer } from 'react';

import { useAppState } from '@/hooks/use-app-state';

const INTERVAL_MS = 60_000;

/**
 * Renders the component every minute and on a return from the background, where timers stop, so that text such as
 * "25 min ago" stays true.
 */
export function usePeriodicRender() {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useAppState();
  useEffect(() => {
    const intervalId = setInterval(requestRender, INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, []);
}
