import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsClientTyping } from '@/chat/use-is-client-typing';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsSocketConnected } from '@/sync/use-socket-connection';
import { SPACING } from '@/theme/tokens';
import { getFirstName } from '@/utils/text';

// An ordinary reconnect is over before this delay.
const CONNECTING_DELAY_MS = 2_000;

/** The line above the composer: the client is typing, or the phone is online and the server is out of reach. */
export function ChannelStatus({ link }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isConnected = useIsSocketConnected();
  const isTyping = useIsClientTyping(link.chatChannelId);

  if (isOnline && !isConnected) {
    return <ConnectingLine />;
  }
  return isTyping ? (
    <StatusLine icon="dots-horizontal" text={t('messages.typing', { name: getFirstName(link.displayName) })} />
  ) : null;
}

function ConnectingLine() {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), CONNECTING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? <StatusLine color="warning" icon="cloud-sync-outline" text={t('messages.connecting')} /> : null;
}

function StatusLine({ icon, text, color = 'secondaryText' }) {
  return (
    <View accessible role="status" style={styles.line}>
      <Icon color={color} name={icon} size={18} />
      <Text color={color} numberOfLines={1} style={styles.text} variant="secondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    paddingBottom: SPACING.sm,
    paddingHorizontal: SPACING.lg,
  },
  text: { flexShrink: 1 },
});
