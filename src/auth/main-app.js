import { OverlayHost } from '@/components/overlay-host';
import { MainNavigator } from '@/navigation/main-navigator';
import { ThemedNavigationContainer } from '@/navigation/themed-navigation-container';
import { ReauthenticationHost } from '@/security/reauthentication-host';
import { useIsAppActive } from '@/security/use-is-app-active';
import { SyncProvider } from '@/sync/sync-provider';

export function MainApp() {
  const isAppActive = useIsAppActive();

  return (
    <OverlayHost isMuted={!isAppActive}>
      <SyncProvider>
        <ReauthenticationHost>
          <ThemedNavigationContainer>
            <MainNavigator />
          </ThemedNavigationContainer>
        </ReauthenticationHost>
      </SyncProvider>
    </OverlayHost>
  );
}
