import { createContext, useContext } from 'react';

export const ApiClientContext = createContext(null);

/**
 * The signed-in account's client or, on the sign-in screens, the anonymous one.
 *
 * @returns {import('axios').AxiosInstance}
 */
export function useApiClient() {
  return useContext(ApiClientContext);
}
