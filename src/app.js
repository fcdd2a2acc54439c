import '@/i18n';

import { ErrorBoundary } from 'react-error-boundary';

import { AuthGate } from '@/auth/auth-gate';
import { UiProvider } from '@/components/ui-provider';
import { CrashScreen } from '@/screens/auth/crash-screen';
import { ServicesContext } from '@/services/services-context';

/** @param {{ services: import('@/services/interfaces').Services }} props */
export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <AuthGate />
        </ErrorBoundary>
      </UiProvider>
    </ServicesContext>
  );
}
