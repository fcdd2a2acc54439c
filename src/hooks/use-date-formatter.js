import { createContext, useContext } from 'react';

export const DateFormatterContext = createContext(null);

/**
 * Formats in the profile's time zone, the one in which the server decides which sessions are today's.
 *
 * @returns {ReturnType<typeof import('@/utils/date-formatter').createDateFormatter> & { today: string }}
 */
export function useDateFormatter() {
  return useContext(DateFormatterContext);
}
