import { createContext, useContext } from 'react';

export const ReauthenticationContext = createContext(null);

/**
 * `requestReauthenticationToken` asks for the password in a dialog. It resolves to the value for the
 * `Reauthentication-Token` header, or to `null` on cancellation.
 *
 * @returns {{ requestReauthenticationToken: () => Promise<string | null> }}
 */
export function useReauthentication() {
  return useContext(ReauthenticationContext);
}
