import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useLink } from '@/api/links';
import { useMoodHistory } from '@/api/overview';
import { Button } from '@/components/button';
import { LinkGuard } from '@/components/clients/link-guard';
import { DetailHeader } from '@/components/detail-header';
import { EmptyState } from '@/components/empty-state';
import { MoodStatistics } from '@/components/overview/mood-statistics';
import { StatisticsSkeleton } from '@/components/overview/overview-skeleton';
import { QueryBody } from '@/components/query-body';
import { Screen } from '@/components/screen';
import { SegmentedButtons } from '@/components/segmented-buttons';
import { ROUTES } from '@/navigation/routes';
import { getFirstName } from '@/utils/text';

const DAY_COUNTS = [30, 90];

export function MoodHistoryScreen({ navigation, route }) {
  const { linkId } = route.params;
  const { t } = useTranslation();
  const { data: link } = useLink(linkId);
  const [dayCount, setDayCount] = useState(DAY_COUNTS[0]);
  const query = useMoodHistory(linkId, dayCount);
  const title = link ? t('overview.history.title', { name: getFirstName(link.displayName) }) : t('overview.mood.title');

  const periodButtons = (
    <SegmentedButtons
      label={t('overview.history.period')}
      options={DAY_COUNTS.map((value) => ({ value, label: t('overview.history.days', { dayCount: value }) }))}
      value={dayCount}
      onChange={setDayCount}
    />
  );
  const noRatings = (
    <EmptyState
      icon="chart-line"
      message={t('overview.history.emptyMessage')}
      title={t('overview.history.emptyTitle', { dayCount })}
    >
      <Button
        icon="plus"
        label={t('entries.empty.action')}
        onPress={() => navigation.navigate(ROUTES.CLIENT_LIBRARY, { linkId })}
      />
    </EmptyState>
  );

  return (
    <LinkGuard linkId={linkId}>
      <Screen header={<DetailHeader title={title} />}>
        <QueryBody header={periodButtons} query={query} skeleton={<StatisticsSkeleton />}>
          {(history) => (history.averageMood === null ? noRatings : <MoodStatistics history={history} />)}
        </QueryBody>
      </Screen>
    </LinkGuard>
  );
}
