import { useEffect, useReducer } from 'react';

const INTERVAL_MS = 60_000;

/** Renders the component every minute, so that text such as "25 min ago" stays true. */
export function usePeriodicRender() {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(requestRender, INTERVAL_MS);

    return () => clearInterval(intervalId);
  }, []);
}
