import { StyleSheet } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS } from './tokens';
import { useColors } from './use-colors';

/** Returns a hook that gives the style sheet that `buildStyles` describes for the current color scheme. */
export function createStyleHook(buildStyles) {
  const stylesByColors = new Map(
    [LIGHT_COLORS, DARK_COLORS].map((colors) => [colors, StyleSheet.create(buildStyles(colors))]),
  );

  return function useStyles() {
    return stylesByColors.get(useColors());
  };
}
