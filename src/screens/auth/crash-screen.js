import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Header } from '@/components/header';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scroll-body';
import { wipeAuthSession } from '@/security/wipe';
import { useServices } from '@/services/services-context';

/** The error boundary's fallback. It shows nothing of the error, whose message can quote health data. */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const services = useServices();

  // Recovers from stored tokens or a cache that cause the error at every launch.
  async function signOut() {
    await wipeAuthSession(services);
    resetErrorBoundary();
  }

  return (
    <Screen background="surface" hasOfflineBanner={false} header={<Header title={t('auth.appName')} />}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          message={t('auth.crash.message')}
          title={t('auth.crash.title')}
          tone="danger"
        >
          <Button icon="refresh" label={t('auth.crash.restart')} onPress={() => resetErrorBoundary()} />
        </EmptyState>
        <Button isCompact label={t('auth.crash.signOut')} variant="text" onPress={signOut} />
      </ScrollBody>
    </Screen>
  );
}
