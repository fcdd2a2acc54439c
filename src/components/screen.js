import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { BottomBar } from '@/components/bottom-bar';
import { OfflineBanner } from '@/components/offline-banner';
import { useColors } from '@/theme/use-colors';

/**
 * The frame of a full screen: header, offline banner, content and bottom bar, all above the keyboard. `background` is a
 * key of the palette. The offline banner reads the signed-in practitioner's cache, so signed-out screens turn it off.
 */
export function Screen({ header, footer, background = 'background', hasOfflineBanner = true, children }) {
  const colors = useColors();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors[background] }]}>
      {header}
      {hasOfflineBanner ? <OfflineBanner /> : null}
      {children}
      {footer ? <BottomBar>{footer}</BottomBar> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
