import { useTheme } from 'react-native-paper';

export function useIsMotionReduced() {
  return useTheme().animation.scale === 0;
}
