import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorNotice } from '@/components/error-notice';

/** The failure of a step that holds a challenge token, with Retry or, once the token has expired, a way to start again. */
export function SubmissionError({ error, onRetry, onRestart }) {
  const { t } = useTranslation();

  return (
    <>
      <ErrorNotice error={error} onRetry={onRetry} />
      {error?.code === 'challenge_expired' ? (
        <Button label={t('auth.startAgain')} variant="outline" onPress={() => onRestart()} />
      ) : null}
    </>
  );
}
