import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useResponses } from '@/api/responses';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { EntryRow } from '@/components/entries/entry-row';
import { useOpenEntry } from '@/components/entries/use-open-entry';
import { QueryList } from '@/components/query-list';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';
import { groupItems } from '@/utils/group-items';

export function EntriesScreen({ navigation }) {
  const { t } = useTranslation();
  const linkId = useClientLinkId();
  const { getDate, formatCalendarDate } = useDateFormatter();
  const openEntry = useOpenEntry();
  const query = useResponses(linkId);
  const responses = query.data?.items;

  const sections = useMemo(
    () => groupItems(responses ?? [], (response) => getDate(response.submittedAt)),
    [getDate, responses],
  );
  const renderResponse = useCallback((response) => <EntryRow response={response} onOpen={openEntry} />, [openEntry]);

  return (
    <QueryList
      empty={
        <EmptyState icon="notebook-outline" message={t('entries.empty.message')} title={t('entries.empty.title')}>
          <Button
            icon="plus"
            label={t('entries.empty.action')}
            onPress={() => navigation.navigate(ROUTES.CLIENT_LIBRARY, { linkId })}
          />
        </EmptyState>
      }
      formatTitle={formatCalendarDate}
      query={query}
      renderItem={renderResponse}
      sections={sections}
    />
  );
}
