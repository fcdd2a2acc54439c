import '@/i18n';

import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider, ThemeProvider } from 'react-native-paper';

import { createPaperTheme } from '@/theme/paper-theme';

export function UiProvider({ children }) {
  const isDark = useColorScheme() === 'dark';
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  const theme = useMemo(() => createPaperTheme({ isDark, isMotionReduced }), [isDark, isMotionReduced]);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);

    return () => subscription.remove();
  }, []);

  // PaperProvider supplies the safe-area provider. It resets `animation.scale` of a custom theme to 1, which the inner
  // ThemeProvider restores.
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <PaperProvider theme={theme}>
        <ThemeProvider theme={theme}>{children}</ThemeProvider>
      </PaperProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
