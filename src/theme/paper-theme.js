import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { DARK_COLORS, LIGHT_COLORS, RADIUS } from './tokens';

export function createPaperTheme({ isDark, isMotionReduced }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const palette = isDark ? DARK_COLORS : LIGHT_COLORS;

  return {
    ...baseTheme,
    palette,
    roundness: RADIUS.control,
    animation: { scale: isMotionReduced ? 0 : 1 },
    colors: {
      ...baseTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.primaryTint,
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.primaryTint,
      onSecondaryContainer: palette.primary,
      background: palette.background,
      onBackground: palette.text,
      surface: palette.surface,
      onSurface: palette.text,
      surfaceVariant: palette.neutralTint,
      onSurfaceVariant: palette.secondaryText,
      error: palette.danger,
      outline: palette.controlBorder,
      outlineVariant: palette.cardBorder,
      inverseSurface: palette.inverseSurface,
      inverseOnSurface: palette.onInverseSurface,
      inversePrimary: palette.inversePrimary,
      backdrop: palette.backdrop,
      shadow: 'transparent',
      elevation: Object.fromEntries(Object.keys(baseTheme.colors.elevation).map((level) => [level, palette.surface])),
    },
  };
}
