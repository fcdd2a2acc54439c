import { useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '@/hooks/use-announcement';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/use-colors';
import { getErrorMessage } from '@/utils/error-message';

import { SnackbarContext } from './use-snackbar';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
const BOTTOM_BAR_CLEARANCE = 72;

export function SnackbarHost({ isMuted, children }) {
  const colors = useColors();
  const [snackbar, setSnackbar] = useState({ key: 0, isVisible: false, message: '' });
  const { action, isActionDisabled, actionDelayMs } = snackbar;

  // This works on both platforms, so the snackbar turns off its live region, which would repeat it on Android.
  useAnnouncement(snackbar.isVisible && !isMuted ? snackbar.message : null);

  useEffect(() => {
    if (!isActionDisabled) {
      return undefined;
    }

    const timeoutId = setTimeout(
      () => setSnackbar((current) => ({ ...current, isActionDisabled: false })),
      actionDelayMs,
    );

    return () => clearTimeout(timeoutId);
  }, [actionDelayMs, isActionDisabled, snackbar.key]);

  const controls = useMemo(() => {
    function showMessage(message, action, actionDelayMs = 0) {
      setSnackbar(({ key }) => ({
        key: key + 1,
        isVisible: true,
        message,
        action,
        actionDelayMs,
        isActionDisabled: actionDelayMs > 0,
      }));
    }

    return {
      showMessage,
      showError: (error) => showMessage(getErrorMessage(error)),
      hideMessage: () => setSnackbar((current) => ({ ...current, isVisible: false })),
    };
  }, []);

  // An action's handler can show the next message before the current one reports its dismissal.
  function handleDismiss() {
    setSnackbar((current) => (current.key === snackbar.key ? { ...current, isVisible: false } : current));
  }

  return (
    <SnackbarContext value={controls}>
      {children}
      <Snackbar
        key={snackbar.key}
        accessibilityLiveRegion="none"
        action={
          action
            ? {
                ...action,
                contentStyle: styles.action,
                disabled: isActionDisabled,
                labelStyle: { color: colors.inversePrimary },
              }
            : undefined
        }
        duration={action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS}
        elevation={0}
        style={styles.snackbar}
        visible={snackbar.isVisible}
        wrapperStyle={styles.wrapper}
        onDismiss={handleDismiss}
      >
        {snackbar.message}
      </Snackbar>
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: MIN_TOUCH_SIZE },
  wrapper: { bottom: BOTTOM_BAR_CLEARANCE },
  snackbar: { borderRadius: RADIUS.control, marginHorizontal: SPACING.lg },
});
