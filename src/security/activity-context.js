import { createContext, useContext } from 'react';

// Signed-out screens have no auto-lock to postpone.
export const ActivityContext = createContext(() => {});

/** Returns the function that postpones the auto-lock after a touch or keystroke. */
export function useReportActivity() {
  return useContext(ActivityContext);
}
