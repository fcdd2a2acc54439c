import { useTranslation } from 'react-i18next';

import { useArchivedLinks } from '@/api/archived-links';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { QueryList } from '@/components/query-list';
import { Screen } from '@/components/screen';
import { ArchivedClientRow } from '@/components/settings/archived-client-row';
import { ListSkeleton } from '@/components/skeleton';
import { Text } from '@/components/text';

export function ArchivedClientsScreen() {
  const { t } = useTranslation();
  const query = useArchivedLinks();
  const items = query.data?.items ?? [];

  return (
    <Screen header={<DetailHeader title={t('settings.archived.title')} />}>
      <QueryList
        empty={
          <EmptyState
            icon="archive-outline"
            message={t('settings.archived.emptyMessage')}
            title={t('settings.archived.emptyTitle')}
          />
        }
        getItemKey={({ linkId }) => linkId}
        header={
          items.length > 0 ? (
            <Text color="secondaryText" variant="note">
              {t('settings.archived.message')}
            </Text>
          ) : null
        }
        query={query}
        renderItem={(archivedLink) => <ArchivedClientRow archivedLink={archivedLink} />}
        sections={[{ items }]}
        skeleton={<ListSkeleton isLeadingRound rowCount={3} />}
      />
    </Screen>
  );
}
