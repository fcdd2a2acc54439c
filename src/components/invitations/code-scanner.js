import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsAppActive } from '@/security/use-is-app-active';
import { useServices } from '@/services/services-context';
import { selectIsLocked } from '@/store/lock-slice';
import { createStyleHook } from '@/theme/create-style-hook';
import { RADIUS, SPACING } from '@/theme/tokens';

import { isInvitationQrText, normalizeCode } from './invitation-code';

const VIEWFINDER_HEIGHT = 240;
const TARGET_SIZE = 168;

/** The camera, or the reason that it is unavailable. `onScan` receives each invitation code once. */
export function CodeScanner({ onScan }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { QrScanner, device } = useServices();
  const isAppActive = useIsAppActive();
  const isLocked = useSelector(selectIsLocked);
  const [unavailableReason, setUnavailableReason] = useState(null);
  const [isForeignCode, setIsForeignCode] = useState(false);
  const lastTextRef = useRef(null);
  const hasOpenedSettingsRef = useRef(false);

  useAnnouncement(isForeignCode ? t('invitations.redeem.foreignCode') : null);

  // Android keeps the app running while the permission is granted in the system settings.
  useEffect(() => {
    if (isAppActive && hasOpenedSettingsRef.current) {
      hasOpenedSettingsRef.current = false;
      setUnavailableReason(null);
    }
  }, [isAppActive]);

  function openSettings() {
    hasOpenedSettingsRef.current = true;
    device.openSettings();
  }

  function handleScan(text) {
    if (!isAppActive || text === lastTextRef.current) {
      return;
    }

    lastTextRef.current = text;
    setIsForeignCode(!isInvitationQrText(text));
    if (isInvitationQrText(text)) {
      onScan(normalizeCode(text));
    }
  }

  if (unavailableReason) {
    const settingsAction = { label: t('common.openSettings'), onPress: openSettings };

    return (
      <Notice
        action={unavailableReason === 'permission_denied' ? settingsAction : null}
        icon="camera-off-outline"
        message={t(`invitations.redeem.${unavailableReason}.message`)}
        title={t(`invitations.redeem.${unavailableReason}.title`)}
        tone="warning"
      />
    );
  }

  return (
    <View style={styles.scanner}>
      <View style={styles.viewfinder}>
        {isLocked ? null : <QrScanner onScan={handleScan} onUnavailable={setUnavailableReason} />}
        <View style={styles.target} />
      </View>
      <Text isCentered color={isForeignCode ? 'danger' : 'secondaryText'} variant="note">
        {t(isForeignCode ? 'invitations.redeem.foreignCode' : 'invitations.redeem.scanHint')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  scanner: { gap: SPACING.md },
  viewfinder: {
    alignItems: 'center',
    backgroundColor: colors.header,
    borderRadius: RADIUS.card,
    height: VIEWFINDER_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: {
    borderColor: colors.onHeader,
    borderRadius: RADIUS.sheet,
    borderWidth: 3,
    height: TARGET_SIZE,
    pointerEvents: 'none',
    width: TARGET_SIZE,
  },
}));
