import { screen, waitFor } from '@testing-library/react-native';

import { loadTokens } from '@/auth/auth-session-storage';
import { draftUpdated } from '@/store/drafts-slice';
import { itemAdded } from '@/store/outbox-slice';

import { pressButton } from '../support/actions';
import { buildClient } from '../support/fixtures/clients';
import { buildAssignmentItem } from '../support/fixtures/outbox-items';
import { buildPage, getRequests } from '../support/mock-api';
import { flushStorage, setOnline } from '../support/phone';
import { findSignInScreen } from '../support/queries';
import { PASSWORD, renderApp } from '../support/render-app';
import { signInThroughScreens } from '../support/sign-in';
import { readStoredState, updateStoredState } from '../support/stored-state';
import { createTestEnvironment, PRACTITIONER, TOKENS } from '../support/test-environment';

const OTHER_TOKENS = { accountId: 'other-account', accessToken: 'other-access', refreshToken: 'other-refresh' };

const getKeys = (storage) => [...storage.entries.keys()];
const getCacheKeys = (services) => getKeys(services.keyValueStorage).filter((key) => key.startsWith('cache.'));
const getAssignmentRequests = (api) => getRequests(api, 'post', '/assignments');

/** Signed in, with a cached client, a draft, and an assignment that network errors keep queued. */
async function launchWithData() {
  const environment = createTestEnvironment();
  const { api, services } = environment;
  api.onGet('/clients').reply(200, buildPage([buildClient()]));
  api.onPost('/assignments').networkError();
  await updateStoredState(services, [
    itemAdded(buildAssignmentItem()),
    draftUpdated({ draftKey: 'draft-1', values: { text: 'How was the meeting?' } }),
  ]);
  const { relaunch } = await renderApp(environment);
  await screen.findByText('Maya Okafor');
  await flushStorage(services);
  await waitFor(() => expect(getCacheKeys(services).length).toBeGreaterThan(1));
  return { ...environment, relaunch };
}

async function expireAuthSession({ api, relaunch }) {
  api.onGet('/me').reply(401, { code: 'unauthorized', message: 'access token expired' });
  api.onPost('/auth/refresh').reply(401, { code: 'unauthorized', message: 'refreshToken was revoked' });
  await relaunch({ shouldUnlock: false });
  await findSignInScreen();
  api.onGet('/me').reply(200, PRACTITIONER);
}

async function signOutFromLockScreen({ relaunch, services }) {
  services.biometrics.isAccepted = false;
  await relaunch({ shouldUnlock: false });
  await pressButton('Sign out');
  await screen.findByText('Sign out of Midweek?');
  await pressButton('Sign out');
  await findSignInScreen();
}

test('key-value storage holds no readable name, note, draft or token', async () => {
  const { services } = await launchWithData();

  const entries = [...services.keyValueStorage.entries];

  const decodedValues = entries.map(([, value]) => Buffer.from(value, 'base64').toString('latin1'));
  expect([...entries.flat(), ...decodedValues].join()).not.toMatch(/Maya|Elena|Gratitude|Before bed|meeting|refresh-1/);
});

test('secure storage does not hold the password', async () => {
  const { services } = await launchWithData();

  expect([...services.secureStorage.entries.values()].join()).not.toContain(PASSWORD);
});

test('a cold start offline shows the last client list', async () => {
  const { relaunch, services } = await launchWithData();
  await setOnline(services, false);

  await relaunch();

  expect(screen.getByText('Maya Okafor')).toBeVisible();
});

describe.each([
  ['a session expiry', expireAuthSession],
  ['a sign-out from the lock screen', signOutFromLockScreen],
])('%s', (_name, endAuthSession) => {
  test('wipes the cache, the tokens and the password verifier', async () => {
    const environment = await launchWithData();

    await endAuthSession(environment);

    expect(getCacheKeys(environment.services)).toEqual([]);
    expect(getKeys(environment.services.secureStorage)).toEqual([`encryption-key.${TOKENS.accountId}`]);
  });

  test('keeps the drafts and the outbox', async () => {
    const environment = await launchWithData();

    await endAuthSession(environment);

    expect(await readStoredState(environment.services)).toMatchObject({
      drafts: { 'draft-1': { text: 'How was the meeting?' } },
      outbox: { items: [{ id: 'item-1' }] },
    });
  });
});

test('the kept outbox is sent after the same practitioner signs in again', async () => {
  const environment = await launchWithData();
  await expireAuthSession(environment);
  environment.api.resetHistory();

  await signInThroughScreens(environment.api, TOKENS);

  await waitFor(() => expect(getAssignmentRequests(environment.api)[0].headers['Idempotency-Key']).toBe('item-1'));
});

test("another practitioner sees and sends none of the first one's data", async () => {
  const environment = await launchWithData();
  const { api } = environment;
  await signOutFromLockScreen(environment);
  api.resetHistory();
  api.onGet('/clients').timeout();

  await signInThroughScreens(api, OTHER_TOKENS);

  await screen.findByText('This didn’t load');
  expect(screen.queryByText('Maya Okafor', { includeHiddenElements: true })).toBeNull();
  expect(getAssignmentRequests(api)).toEqual([]);
});

test('a reinstall is signed out and discards the Keychain entries', async () => {
  const { services } = await launchWithData();
  await screen.unmount();
  services.keyValueStorage.entries.clear();

  await renderApp({ services }, { isSignedIn: false });

  expect(await findSignInScreen()).toBeVisible();
  expect(getKeys(services.secureStorage)).toEqual([]);
});

describe('when storage cannot be read at launch', () => {
  async function launchWithUnavailableKeychain() {
    const environment = await launchWithData();
    jest.spyOn(console, 'error').mockImplementation(() => {});
    jest.spyOn(environment.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain unavailable'));
    await environment.relaunch({ shouldUnlock: false });
    await screen.findByText('Something went wrong');
    return environment;
  }

  test('the practitioner stays signed in', async () => {
    const { services } = await launchWithUnavailableKeychain();

    expect(await loadTokens(services.secureStorage)).toMatchObject({ refreshToken: 'refresh-1' });
  });

  test('signing out leads to Sign in and keeps the outbox', async () => {
    const { services } = await launchWithUnavailableKeychain();

    await pressButton(/Sign out and restart/);

    expect(await findSignInScreen()).toBeVisible();
    expect((await readStoredState(services)).outbox.items).toHaveLength(1);
  });

  test('Restart opens the app', async () => {
    await launchWithUnavailableKeychain();

    await pressButton('Restart Midweek');

    expect(await screen.findByText('Maya Okafor')).toBeVisible();
  });
});
