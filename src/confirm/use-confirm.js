import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/**
 * @returns {(options: {
 *   title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean,
 * }) => Promise<boolean>} `requestConfirmation`
 */
export function useConfirm() {
  return useContext(ConfirmContext);
}
