import { saveSignIn } from '@/auth/auth-session-storage';
import { createPasswordVerifier } from '@/security/password-verifier';

import { createDevApi } from '../simulator/dev-api.mjs';
import { API_URL } from './api-url';

/** With `?signIn=EMAIL` in the URL, stores an auth session for that practitioner before the app starts. */
export async function applyQuickSignIn(services) {
  const url = new URL(location);
  const email = url.searchParams.get('signIn');
  if (!email) {
    return;
  }
  const devApi = createDevApi(API_URL);
  const [tokenReply, { password }] = await Promise.all([
    devApi.createAuthSession({ role: 'practitioner', email }),
    devApi.getLogins(),
  ]);
  await saveSignIn(services, { tokenReply, passwordVerifier: await createPasswordVerifier(password) });
  url.searchParams.delete('signIn');
  history.replaceState(null, '', url);
}
