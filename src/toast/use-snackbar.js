import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/**
 * @returns {{
 *   showMessage: (message: string, action?: { label: string, onPress: () => void }) => void,
 *   showError: (error: Error) => void,
 * }}
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
