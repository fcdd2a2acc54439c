import { act, renderHook, waitFor } from '@testing-library/react-native';
import { ErrorBoundary } from 'react-error-boundary';

import { useAuthState } from '@/auth/use-auth-state';
import { ServicesContext } from '@/services/services-context';
import { draftUpdated } from '@/store/drafts-slice';

import { createTestEnvironment, TOKENS } from '../support/test-environment';

const PASSWORD_VERIFIER = { salt: '', hash: '', iterationCount: 1 };

async function signInWithDraft() {
  const { api, services } = createTestEnvironment();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <ErrorBoundary fallback={null}>{children}</ErrorBoundary>
    </ServicesContext>
  );
  const { result } = await renderHook(useAuthState, { wrapper });
  await waitFor(() => expect(result.current.status).toBe('signedOut'));
  await act(() => result.current.startAuthSession({ tokenReply: TOKENS, passwordVerifier: PASSWORD_VERIFIER }));
  const { authSession, store } = result.current.account;
  store.dispatch(draftUpdated({ draftKey: 'draft-1', values: { text: 'Draft' } }));

  async function signOut() {
    await act(async () => authSession.signOut());
    await waitFor(() => expect(result.current.status).toBe('signedOut'));
  }

  return { api, services, signOut };
}

test('signing out from Settings wipes everything of the account', async () => {
  const { services, signOut } = await signInWithDraft();

  await signOut();

  expect(await services.secureStorage.getAllKeys()).toEqual([]);
  expect(await services.keyValueStorage.getAllKeys()).toEqual(['installation-marker']);
});

test("signing out keeps another account's unsent work", async () => {
  const { services, signOut } = await signInWithDraft();
  await services.secureStorage.setItem('encryption-key.other-account', 'key');
  await services.keyValueStorage.setItem('state.other-account.persist:root', 'ciphertext');

  await signOut();

  expect(await services.secureStorage.getItem('encryption-key.other-account')).toBe('key');
  expect(await services.keyValueStorage.getItem('state.other-account.persist:root')).toBe('ciphertext');
});

test('signing out revokes the auth session on the server', async () => {
  const { api, signOut } = await signInWithDraft();

  await signOut();

  expect(api.history.post).toMatchObject([{ url: '/auth/logout', headers: { Authorization: 'Bearer access-1' } }]);
});

test('signing out works offline', async () => {
  const { services, signOut } = await signInWithDraft();
  services.connectivity.setOnline(false);

  await signOut();

  expect(await services.secureStorage.getAllKeys()).toEqual([]);
});
