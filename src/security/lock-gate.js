import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { OverlayHost } from '@/components/overlay-host';
import { useAppState } from '@/hooks/use-app-state';
import { LockScreen } from '@/screens/auth/lock-screen';
import { SplashScreen } from '@/screens/auth/splash-screen';
import { ActivityContext } from '@/security/activity-context';
import { useAutoLock } from '@/security/use-auto-lock';
import { useOfflineLimit } from '@/security/use-offline-limit';
import { selectIsLocked } from '@/store/lock-slice';

/** Covers `children` while the app is locked. They stay mounted, so screens, sheets and typed text are there afterward. */
export function LockGate({ children }) {
  const isLocked = useSelector(selectIsLocked);
  const isInBackground = useAppState() === 'background';
  const reportActivity = useAutoLock();
  useOfflineLimit();

  function observeTouch() {
    reportActivity();
    return false;
  }

  // Screen readers and hardware keyboards produce clicks and key events instead of touches.
  return (
    <View style={styles.fill}>
      <View
        aria-hidden={isLocked}
        collapsable={false}

        style={styles.fill}
        onClickCapture={reportActivity}
        onKeyDownCapture={reportActivity}
        onStartShouldSetResponderCapture={observeTouch}
      >
        <ActivityContext value={reportActivity}>{children}</ActivityContext>
      </View>
      {isLocked ? (
        <View style={StyleSheet.absoluteFill}>
          <OverlayHost>
            <LockScreen />
          </OverlayHost>
        </View>
      ) : null}
      {/* The first frame after a return is drawn before JavaScript can decide whether to lock. */}
      {isInBackground && !isLocked ? (
        <View style={StyleSheet.absoluteFill}>
          <SplashScreen />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
