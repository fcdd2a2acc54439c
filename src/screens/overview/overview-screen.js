import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useLink } from '@/api/links';
import { useOverview } from '@/api/overview';
import { queryKeys } from '@/api/query-keys';
import { ErrorNotice } from '@/components/error-notice';
import { Notice } from '@/components/notice';
import { ExcerptsCard } from '@/components/overview/excerpts-card';
import { HelpRequestList } from '@/components/overview/help-request-list';
import { MeasureCard } from '@/components/overview/measure-card';
import { OverviewSkeleton } from '@/components/overview/overview-skeleton';
import { SessionCard } from '@/components/overview/session-card';
import { TodayCard } from '@/components/overview/today-card';
import { WeekSection } from '@/components/overview/week-section';
import { QueryBody } from '@/components/query-body';
import { useClientLinkId } from '@/navigation/client-link-context';
import { ROUTES } from '@/navigation/routes';

export function OverviewScreen({ navigation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const linkId = useClientLinkId();
  const linkQuery = useLink(linkId);
  const overviewQuery = useOverview(linkId);

  const refetchScreen = () =>
    Promise.all([linkQuery.refetch(), queryClient.invalidateQueries({ queryKey: queryKeys.overviews(linkId) })]);
  const sendAction = {
    label: t('entries.empty.action'),
    onPress: () => navigation.navigate(ROUTES.CLIENT_LIBRARY, { linkId }),
  };

  return (
    <QueryBody query={{ ...overviewQuery, refetch: refetchScreen }} skeleton={<OverviewSkeleton />}>
      {(overview) => (
        <>
          {overviewQuery.error ? null : <ErrorNotice error={linkQuery.error} onRetry={linkQuery.refetch} />}
          {linkQuery.data ? <SessionCard link={linkQuery.data} /> : null}
          <HelpRequestList helpRequests={overview.helpRequests.filter((helpRequest) => !helpRequest.addressedAt)} />
          {overview.dueSlotCount === 0 && overview.todayResponses.length === 0 ? (
            <Notice action={sendAction} icon="clipboard-check-outline" message={t('overview.nothingDue')} />
          ) : null}
          <TodayCard responses={overview.todayResponses} />
          {/* A new default week resets the pager. */}
          <WeekSection key={overview.endDate} defaultOverview={overview} />
          <ExcerptsCard responses={overview.journalExcerpts} />
          {overview.measures.map((history) => (
            <MeasureCard key={history.measure} history={history} />
          ))}
        </>
      )}
    </QueryBody>
  );
}
