import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OverlayContext } from '@/components/overlay-context';
import { RADIUS, SPACING } from '@/theme/tokens';
import { useSnackbar } from '@/toast/use-snackbar';

/**
 * A modal panel above a backdrop and the keyboard, open while mounted. `children` render in the portal host, outside the
 * navigation context of the screen that opened them.
 */
export function Overlay({ label, wrapperStyle, onDismiss, children }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const registerOverlay = useContext(OverlayContext);
  const { hideMessage } = useSnackbar();
  const { top } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowHeight);

  useEffect(() => registerOverlay(), [registerOverlay]);
  useEffect(() => Keyboard.dismiss(), []);
  // The snackbar is drawn above overlays, where an earlier message would cover their controls.
  useEffect(() => hideMessage(), [hideMessage]);
  useEffect(() => navigation?.addListener('blur', onDismiss), [navigation, onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill} onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}>
          <Modal
            visible
            contentContainerStyle={styles.surface}
            overlayAccessibilityLabel={t('common.close')}
            style={wrapperStyle}
            onDismiss={onDismiss}
          >
            <View aria-modal aria-label={label} role="dialog" style={{ maxHeight: availableHeight - top - SPACING.xl }}>
              {children}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Paper's surface casts a shadow, which must follow the panel's corners.
  surface: { borderRadius: RADIUS.sheet },
});
