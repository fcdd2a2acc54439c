import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLink } from '@/api/links';
import { queryKeys } from '@/api/query-keys';
import { Avatar } from '@/components/avatar';
import { DetailHeader } from '@/components/detail-header';
import { Text } from '@/components/text';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { SPACING } from '@/theme/tokens';
import { countDaysBetween, getToday } from '@/utils/dates';

import { ClientMenu } from './client-menu';

const NEAR_SESSION_KEYS = ['clients.header.sessionToday', 'clients.header.sessionTomorrow'];

export function ClientHeader({ linkId }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { data: link } = useLink(linkId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  // The client list supplies the name while the link loads.
  const client = link ?? queryClient.getQueryData(queryKeys.clients)?.find((item) => item.linkId === linkId);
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
  const { timeZone, getDate, formatTime, formatShortDate } = useDateFormatter();

  function describeNextSession() {
    const date = getDate(nextSessionAt);
    const key = NEAR_SESSION_KEYS[countDaysBetween(getToday(timeZone), date)] ?? 'clients.header.sessionOn';

    return t(key, { date: formatShortDate(date), time: formatTime(nextSessionAt) });
  }

  return (
    <View style={styles.heading}>
      <Avatar name={displayName} size={38} />
      <View style={styles.text}>
        <Text color="onHeader" numberOfLines={1} role="heading" variant="title">
          {displayName}
        </Text>
        <Text color="onHeader" numberOfLines={1} variant="secondary">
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
