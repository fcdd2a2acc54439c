import { createContext, useContext } from 'react';

export const ClientLinkContext = createContext(null);

/** The id of the link whose tabs are open. */
export function useClientLinkId() {
  return useContext(ClientLinkContext);
}
