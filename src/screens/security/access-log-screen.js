import { useTranslation } from 'react-i18next';

import { useAccessLog } from '@/api/account-security';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { AccessLogRow } from '@/components/security/access-log-row';
import { ListSkeleton } from '@/components/skeleton';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { groupItems } from '@/utils/group-items';

export function AccessLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useDateFormatter();
  const query = useAccessLog();

  return (
    <Screen header={<DetailHeader title={t('security.accessLog.title')} />}>
      <QueryList
        empty={
          <EmptyState
            icon="history"
            message={t('security.accessLog.emptyMessage')}
            title={t('security.accessLog.emptyTitle')}
          />
        }
        query={query}
        renderItem={(event) => <AccessLogRow event={event} />}
        sections={groupItems(query.data?.items ?? [], ({ createdAt }) => formatDay(createdAt))}
        skeleton={<ListSkeleton isLeadingRound />}
      />
    </Screen>
  );
}
