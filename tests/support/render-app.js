import { render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app';
import { saveSignIn } from '@/auth/auth-session-storage';
import { createPasswordVerifier } from '@/security/password-verifier';

import { TOKENS } from './test-environment';

export const PASSWORD = 'correct horse battery staple';

let passwordVerifier;

/**
 * Renders the real app on the environment's phone. By default it starts signed in with `PASSWORD`, and resolves once
 * the biometrics fake has unlocked it.
 *
 * `relaunch` kills the app and starts it again on the same storage. It takes `shouldUnlock` too.
 */
export async function renderApp({ services }, { isSignedIn = true, shouldUnlock = isSignedIn, wrapper } = {}) {
  if (isSignedIn) {
    passwordVerifier ??= await createPasswordVerifier(PASSWORD);
    await saveSignIn(services, { tokenReply: TOKENS, passwordVerifier });
  }
  await launchApp(services, shouldUnlock, wrapper);

  async function relaunch(options = {}) {
    await screen.unmount();
    await launchApp(services, options.shouldUnlock ?? true, wrapper);
  }

  return { relaunch };
}

async function launchApp(services, shouldUnlock, wrapper) {
  const initialPromptCount = services.biometrics.promptCount;
  await render(<App services={services} />, { wrapper });
  if (shouldUnlock) {
    await waitFor(() => expect(services.biometrics.promptCount).toBeGreaterThan(initialPromptCount));
    await waitFor(() => expect(screen.queryByText('Midweek is locked')).toBeNull());
  }
}
