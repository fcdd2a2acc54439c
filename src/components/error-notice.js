import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getErrorMessage, isRetryableError } from '@/utils/error-message';

/** Shows and announces `error`, or nothing when it is null. Retry is offered only for errors that a retry can resolve. */
export function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  const message = error ? getErrorMessage(error) : null;

  useAnnouncement(message);

  if (!error) {
    return null;
  }

  const action = onRetry && isRetryableError(error) ? { label: t('common.retry'), onPress: () => onRetry() } : null;

  return (
    <Notice action={action} icon="alert-circle-outline" message={message} role="alert" style={style} tone="danger" />
  );
}
