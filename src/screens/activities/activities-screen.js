import { useTranslation } from 'react-i18next';

import { buildActivitySections } from '@/activities/activity-sections';
import { useAssignments } from '@/api/assignments';
import { useClients } from '@/api/clients';
import { AssignmentCard } from '@/components/activities/assignment-card';
import { UnsentAssignmentCard } from '@/components/activities/unsent-assignment-card';
import { BottomBar } from '@/components/bottom-bar';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ErrorNotice } from '@/components/error-notice';
import { Notice } from '@/components/notice';
import { QueryList } from '@/components/query-list';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';
import { useOutboxItems } from '@/sync/use-outbox';
import { getToday } from '@/utils/dates';
import { getFirstName } from '@/utils/text';

export function ActivitiesScreen({ navigation }) {
  const { t } = useTranslation();
  const linkId = useClientLinkId();
  const { timeZone } = useDateFormatter();
  const client = useClients().data?.find((item) => item.linkId === linkId);
  const query = useAssignments(linkId);
  const outboxItems = useOutboxItems({ linkId });
  const sections = buildActivitySections(query.data?.items ?? [], outboxItems);
  const hasOnlyUnsentRows = query.data === undefined && sections.some(({ items }) => items.length > 0);
  const clientFirstName = client ? getFirstName(client.displayName) : t('activities.yourClient');
  const today = getToday(client?.clientTimeZone ?? timeZone);

  return (
    <>
      <QueryList
        hasSeparateCards
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            message={t('activities.emptyMessage', { name: clientFirstName })}
            title={t('activities.emptyTitle')}
          />
        }
        header={hasOnlyUnsentRows && (query.isPaused || query.error) ? <IncompleteListNotice query={query} /> : null}
        query={query}
        renderItem={({ assignment, outboxItem }) =>
          assignment ? (
            <AssignmentCard assignment={assignment} clientFirstName={clientFirstName} today={today} />
          ) : (
            <UnsentAssignmentCard outboxItem={outboxItem} />
          )
        }
        sections={sections}
      />
      <BottomBar>
        <Button
          icon="plus"
          label={t('activities.send')}
          onPress={() => navigation.navigate(ROUTES.CLIENT_LIBRARY, { linkId })}
        />
      </BottomBar>
    </>
  );
}

// Unsent rows replace the list's placeholder, and alone they would read as all of the client's activities.
function IncompleteListNotice({ query }) {
  const { t } = useTranslation();

  return query.isPaused ? (
    <Notice icon="cloud-off-outline" message={t('activities.notCached')} tone="warning" />
  ) : (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  );
}
