import { useTranslation } from 'react-i18next';

import { useAuthSessions } from '@/api/account-security';
import { DetailHeader } from '@/components/detail-header';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { DeviceRow } from '@/components/security/device-row';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';

export function DevicesScreen() {
  const { t } = useTranslation();
  const query = useAuthSessions();
  const authSessions = query.data?.items ?? [];
  const sections = [
    { title: t('security.devices.current'), items: authSessions.filter(({ isCurrent }) => isCurrent) },
    { title: t('security.devices.others'), items: authSessions.filter(({ isCurrent }) => !isCurrent) },
  ];

  return (
    <Screen header={<DetailHeader title={t('security.devices.title')} />}>
      <QueryList
        header={
          <Text color="secondaryText" variant="note">
            {t('security.devices.message')}
          </Text>
        }
        query={query}
        renderItem={(authSession) => <DeviceRow authSession={authSession} />}
        sections={sections}
        skeleton={<ListSkeleton rowCount={2} />}
      />
    </Screen>
  );
}
