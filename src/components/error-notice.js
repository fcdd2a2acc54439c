import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useIsNarrowWindow } from '@/hooks/use-is-narrow-window';
import { getErrorMessage, isRetryableError } from '@/utils/error-message';

/** Shows and announces `error`, or nothing when it is null. Retry is offered only for errors that a retry can resolve. */
export function ErrorNotice({ error, onRetry, style }) {
  const { t } = useTranslation();
  const isNarrowWindow = useIsNarrowWindow();
  const message = error ? getErrorMessage(error) : null;

  useAnnouncement(message);

  if (!error) {
    return null;
  }

  const action = onRetry && isRetryableError(error) ? { label: t('common.retry'), onPress: () => onRetry() } : null;

  return (
    <Notice
      action={action}
      icon="alert-circle-outline"
      isActionInline={!isNarrowWindow}
      message={message}
      role="alert"
      style={style}
      tone="danger"
    />
  );
}
