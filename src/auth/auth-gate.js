import { SignedInApp } from '@/auth/signed-in-app';
import { SignedOutApp } from '@/auth/signed-out-app';
import { useAuthState } from '@/auth/use-auth-state';
import { useQueryManagers } from '@/cache/use-query-managers';
import { SplashScreen } from '@/screens/auth/splash-screen';

export function AuthGate() {
  const { status, account, signOutReason, startAuthSession } = useAuthState();
  useQueryManagers();

  switch (status) {
    case 'signedIn':
      return <SignedInApp account={account} />;
    case 'signedOut':
      return <SignedOutApp signOutReason={signOutReason} onSignIn={startAuthSession} />;
    default:
      return <SplashScreen />;
  }
}
