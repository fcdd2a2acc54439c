import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ListSkeleton } from '@/components/skeleton';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getErrorMessage, isRetryableError } from '@/utils/error-message';

/** What a query without data shows: offline, failed or loading. */
export function QueryPlaceholder({ query, skeleton = <ListSkeleton /> }) {
  const { t } = useTranslation();
  const errorMessage = query.error ? getErrorMessage(query.error) : null;

  useAnnouncement(errorMessage);

  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        message={t('common.notCachedMessage')}
        title={t('common.notCachedTitle')}
        tone="warning"
      />
    );
  }

  if (query.error && !query.isFetching) {
    return (
      <EmptyState icon="alert-circle-outline" message={errorMessage} title={t('common.loadFailedTitle')} tone="danger">
        {isRetryableError(query.error) ? (
          <Button icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
        ) : null}
      </EmptyState>
    );
  }

  return skeleton;
}
