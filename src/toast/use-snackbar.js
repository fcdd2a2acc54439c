import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/**
 * An action ignores taps for the first `actionDelayMs`, for a message that can appear under the second tap of a double tap.
 *
 * @returns {{
 *   showMessage: (message: string, action?: { label: string, onPress: () => void }, actionDelayMs?: number) => void,
 *   showError: (error: Error) => void,
 *   hideMessage: () => void,
 * }}
 */
export function useSnackbar() {
  return useContext(SnackbarContext);
}
