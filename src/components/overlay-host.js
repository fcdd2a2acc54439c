import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext } from '@/components/overlay-context';
import { ConfirmHost } from '@/confirm/confirm-host';
import { SnackbarHost } from '@/toast/snackbar-host';

/**
 * Hosts sheets, dialogs and the snackbar inside the view tree, where the lock screen can cover them.
 * `isMuted` stops the snackbar's announcements, which can name a client.
 */
export function OverlayHost({ isMuted = false, children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);

    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <SnackbarHost isMuted={isMuted}>
        <ConfirmHost>
          <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
            {children}
          </View>
        </ConfirmHost>
      </SnackbarHost>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
