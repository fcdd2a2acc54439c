import { useTheme } from 'react-native-paper';

/** @returns {typeof import('./tokens').LIGHT_COLORS} */
export function useColors() {
  return useTheme().palette;
}
