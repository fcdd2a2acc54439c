import { createContext, useContext } from 'react';

// The sign-in screens have no auto-lock to postpone.
export const ActivityContext = createContext(() => {});

/** Returns the function that postpones the auto-lock. Text inputs call it, since typing on a phone causes no touch. */
export function useReportActivity() {
  return useContext(ActivityContext);
}
