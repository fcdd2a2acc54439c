import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { createAnonymousApiClient } from '@/api/api-client';
import { ApiClientContext } from '@/api/api-client-context';
import { createSignInFlow, SignInFlowContext } from '@/auth/sign-in-flow';
import { createQueryClient } from '@/cache/query-client';
import { OverlayHost } from '@/components/overlay-host';
import { AuthNavigator } from '@/navigation/auth-navigator';
import { ThemedNavigationContainer } from '@/navigation/themed-navigation-container';
import { useServices } from '@/services/services-context';

export function SignedOutApp({ signOutReason, onSignIn }) {
  const { device, transport } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [apiClient] = useState(() => createAnonymousApiClient(transport));
  const [signInFlow] = useState(() => createSignInFlow({ apiClient, device, onSignIn }));

  return (
    <ApiClientContext value={apiClient}>
      <QueryClientProvider client={queryClient}>
        <SignInFlowContext value={signInFlow}>
          <OverlayHost>
            <ThemedNavigationContainer>
              <AuthNavigator signOutReason={signOutReason} />
            </ThemedNavigationContainer>
          </OverlayHost>
        </SignInFlowContext>
      </QueryClientProvider>
    </ApiClientContext>
  );
}
