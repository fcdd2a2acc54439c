import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCachedClient } from '@/api/clients';
import { useLink } from '@/api/links';
import { Avatar } from '@/components/avatar';
import { DetailHeader } from '@/components/detail-header';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { SPACING } from '@/theme/tokens';
import { countDaysBetween } from '@/utils/dates';

import { ClientMenu } from './client-menu';

const NEAR_SESSION_KEYS = ['clients.header.sessionToday', 'clients.header.sessionTomorrow'];

export function ClientHeader({ linkId }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: link } = useLink(linkId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The client list supplies the name while the link loads.
  const client = link ?? getCachedClient(queryClient, linkId);
  const menuAction = {
    icon: 'dots-vertical',
    label: t('clients.menu.open'),
    isDisabled: !link,
    onPress: () => setIsMenuOpen(true),
  };

  return (
    <>
      <DetailHeader action={menuAction} title={t('clients.header.fallbackTitle')}>
        {client ? <ClientHeading displayName={client.displayName} nextSessionAt={client.nextSessionAt} /> : null}
      </DetailHeader>
      {isMenuOpen && link ? <ClientMenu link={link} onClose={() => setIsMenuOpen(false)} /> : null}
    </>
  );
}

function ClientHeading({ displayName, nextSessionAt }) {
  const { t } = useTranslation();
  const { today, getDate, formatTime, formatShortDate } = useDateFormatter();
  const isNarrowWindow = useIsNarrowWindow();

  function describeNextSession() {
    const date = getDate(nextSessionAt);
    const key = NEAR_SESSION_KEYS[countDaysBetween(today, date)] ?? 'clients.header.sessionOn';

    return t(key, { date: formatShortDate(date), time: formatTime(nextSessionAt) });
  }

  return (
    <View style={styles.heading}>
      {isNarrowWindow ? null : <Avatar hasRing name={displayName} size={38} />}
      <View style={styles.text}>
        <Text color="onHeader" numberOfLines={1} role="heading" variant="title">
          {displayName}
        </Text>
        <Text color="onHeader" maxFontSizeMultiplier={1.2} numberOfLines={2} variant="secondary">
          {nextSessionAt ? describeNextSession() : t('clients.header.noSession')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
