import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

export function ThemedNavigationContainer(containerProps) {
  const { dark, palette } = useTheme();

  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.surface,
        text: palette.text,
        border: palette.cardBorder,
        notification: palette.danger,
      },
    }),
    [dark, palette],
  );

  return <NavigationContainer documentTitle={{ enabled: false }} theme={theme} {...containerProps} />;
}
