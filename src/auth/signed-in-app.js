import { QueryClientProvider } from '@tanstack/react-query';
import { Provider as StoreProvider } from 'react-redux';

import { ApiClientContext } from '@/api/api-client-context';
import { AuthContext } from '@/auth/auth-context';
import { SetupGate } from '@/auth/setup-gate';
import { OverlayHost } from '@/components/overlay-host';
import { MainNavigator } from '@/navigation/main-navigator';
import { ThemedNavigationContainer } from '@/navigation/themed-navigation-container';
import { LockGate } from '@/security/lock-gate';
import { ReauthenticationHost } from '@/security/reauthentication-host';
import { SyncProvider } from '@/sync/sync-provider';

export function SignedInApp({ account: { authSession, queryClient, store } }) {
  return (
    <AuthContext value={authSession}>
      <ApiClientContext value={authSession.apiClient}>
        <StoreProvider store={store}>
          <QueryClientProvider client={queryClient}>
            <LockGate>
              <SetupGate>
                <SyncProvider>
                  <OverlayHost>
                    <ReauthenticationHost>
                      <ThemedNavigationContainer>
                        <MainNavigator />
                      </ThemedNavigationContainer>
                    </ReauthenticationHost>
                  </OverlayHost>
                </SyncProvider>
              </SetupGate>
            </LockGate>
          </QueryClientProvider>
        </StoreProvider>
      </ApiClientContext>
    </AuthContext>
  );
}
