import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useId, useLayoutEffect, useState } from 'react';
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
export function Overlay({ label, bottomMargin = 0, wrapperStyle, onDismiss, children }) {
  const { t } = useTranslation();
  const navigation = useContext(NavigationContext);
  const overlayId = useId();
  const { topOverlayId = overlayId, registerOverlay } = useContext(OverlayContext);
  const { hideMessage } = useSnackbar();
  const { top } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const [availableHeight, setAvailableHeight] = useState(windowHeight);
  const maxHeight = availableHeight - top - SPACING.sm - bottomMargin;

  useLayoutEffect(() => registerOverlay(overlayId), [overlayId, registerOverlay]);
  useEffect(() => Keyboard.dismiss(), []);
  // The snackbar is drawn above overlays, where an earlier message would cover their controls.
  useEffect(() => hideMessage(), [hideMessage]);
  useEffect(() => navigation?.addListener('blur', onDismiss), [navigation, onDismiss]);

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          aria-hidden={overlayId !== topOverlayId}
          style={styles.fill}
          onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
        >
          <Modal
            visible
            contentContainerStyle={styles.surface}
            overlayAccessibilityLabel={t('common.dismissPopup')}
            style={[wrapperStyle, { marginBottom: bottomMargin }]}
            onDismiss={onDismiss}
          >
            <View aria-modal aria-label={label} role="dialog" style={{ maxHeight }}>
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
