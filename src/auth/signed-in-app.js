import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';

import { ApiClientContext } from '@/api/api-client-context';
import { AuthContext } from '@/auth/auth-context';
import { MainApp } from '@/auth/main-app';
import { SetupGate } from '@/auth/setup-gate';
import { DateFormatterProvider } from '@/components/date-formatter-provider';
import { LockGate } from '@/security/lock-gate';

export function SignedInApp({ account: { authSession, queryClient, store } }) {
  return (
    <AuthContext value={authSession}>
      <ApiClientContext value={authSession.apiClient}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <DateFormatterProvider>
              <LockGate>
                <SetupGate>
                  <MainApp />
                </SetupGate>
              </LockGate>
            </DateFormatterProvider>
          </QueryClientProvider>
        </StoreProvider>
      </ApiClientContext>
    </AuthContext>
  );
}
