import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayContext } from '@/components/overlay-context';
import { ConfirmHost } from '@/confirm/confirm-host';
import { SnackbarHost } from '@/toast/snackbar-host';

/**
 * Hosts sheets, dialogs and the snackbar inside the view tree, where the lock screen can cover them.
 * `isMuted` stops the snackbar's announcements, which can name a client.
 */
export function OverlayHost({ isMuted = false, children }) {
  const [overlayIds, setOverlayIds] = useState([]);
  const topOverlayId = overlayIds.at(-1);

  const registerOverlay = useCallback((overlayId) => {
    setOverlayIds((ids) => [...ids, overlayId]);

    return () => setOverlayIds((ids) => ids.filter((id) => id !== overlayId));
  }, []);
  const overlays = useMemo(() => ({ topOverlayId, registerOverlay }), [registerOverlay, topOverlayId]);

  return (
    <OverlayContext value={overlays}>
      <SnackbarHost isMuted={isMuted}>
        <ConfirmHost>
          <View aria-hidden={overlayIds.length > 0} collapsable={false} style={styles.content}>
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
