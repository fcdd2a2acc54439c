import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOverview } from '@/api/overview';
import { ErrorNotice } from '@/components/error-notice';
import { QueryPlaceholder } from '@/components/query-placeholder';
import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';
import { addDays, DAYS_PER_WEEK } from '@/utils/dates';

import { formatDateRange } from './date-range';
import { EmotionsCard } from './emotions-card';
import { HelpRequestList } from './help-request-list';
import { MoodChart } from './mood-chart';
import { StatisticsSkeleton } from './overview-skeleton';
import { TitledCard } from './titled-card';
import { WeekFigures } from './week-figures';
import { WeekPager } from './week-pager';
import { getWeekEndDate, hasNextWeek } from './week-paging';

/** The part of the overview that belongs to one week, with the pager that selects the week. */
export const WeekSection = memo(function WeekSection({ defaultOverview }) {
  const linkId = useClientLinkId();
  const [weekOffset, setWeekOffset] = useState(0);
  const endDate = getWeekEndDate(defaultOverview, weekOffset);

  return (
    <>
      <WeekPager
        title={formatDateRange(addDays(endDate, 1 - DAYS_PER_WEEK), endDate, defaultOverview.today)}
        onNext={hasNextWeek(defaultOverview, weekOffset) ? () => setWeekOffset(weekOffset + 1) : null}
        onPrevious={() => setWeekOffset(weekOffset - 1)}
      />
      {weekOffset === 0 ? <Week overview={defaultOverview} /> : <OtherWeek endDate={endDate} linkId={linkId} />}
    </>
  );
});

function OtherWeek({ linkId, endDate }) {
  const query = useOverview(linkId, endDate);

  if (!query.data) {
    return <QueryPlaceholder query={query} skeleton={<StatisticsSkeleton />} />;
  }

  return (
    <>
      <ErrorNotice error={query.error} onRetry={query.refetch} />
      <Week overview={query.data} />
    </>
  );
}

function Week({ overview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const linkId = useClientLinkId();
  const historyAction = {
    label: t('overview.mood.seeHistory'),
    onPress: () => navigation.navigate(ROUTES.MOOD_HISTORY, { linkId }),
  };

  return (
    <>
      <WeekFigures overview={overview} />
      <TitledCard action={historyAction} title={t('overview.mood.title')}>
        <MoodChart dailyMoods={overview.dailyMoods} />
      </TitledCard>
      <EmotionsCard emotions={overview.emotions} />
      <HelpRequestList helpRequests={overview.helpRequests.filter((helpRequest) => helpRequest.addressedAt)} />
    </>
  );
}
