import { createContext, useContext } from 'react';

export const AuthContext = createContext(null);

/**
 * The signed-in account's auth session. The value is stable until the session ends.
 *
 * @returns {ReturnType<typeof import('./auth-session').createAuthSession>}
 */
export function useAuth() {
  return useContext(AuthContext);
}
