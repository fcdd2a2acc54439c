import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { advanceTime, DAY_MS, MINUTE_MS } from '../support/clock';
import { buildInvalidCredentialsReply, getRequestBodies } from '../support/mock-api';
import { setAppState, setOnline, suspendApp } from '../support/phone';
import { findClientsScreen, findLockScreen, findSignInScreen } from '../support/queries';
import { PASSWORD, renderApp } from '../support/render-app';
import { createTestEnvironment, PRACTITIONER } from '../support/test-environment';

const queryLockScreen = () => screen.queryByText('Midweek is locked');

/** Unlocked at first, and every later biometric prompt is cancelled. */
async function launchUnlocked(environment = createTestEnvironment()) {
  const { relaunch } = await renderApp(environment);
  environment.services.biometrics.isAccepted = false;
  return { ...environment, relaunch };
}

async function launchLocked({ biometricType = 'faceId' } = {}) {
  const environment = createTestEnvironment();
  Object.assign(environment.services.biometrics, { type: biometricType, isAccepted: false });
  const { relaunch } = await renderApp(environment, { shouldUnlock: false });
  await findLockScreen();
  await screen.findByRole('button', { name: /^Unlock/ });
  return { ...environment, relaunch };
}

async function submitPassword(password) {
  await fillField('Password', password);
  await pressButton('Unlock');
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

describe('locking', () => {
  test('a cold start is locked and hides the screens from screen readers', async () => {
    await launchLocked();

    await screen.findByRole('heading', { name: 'Clients', includeHiddenElements: true });
    expect(screen.queryByRole('heading', { name: 'Clients' })).toBeNull();
  });

  test('a return before the delay stays unlocked', async () => {
    const { services } = await launchUnlocked();
    await findClientsScreen();

    await suspendApp(services, 4 * MINUTE_MS);

    expect(queryLockScreen()).toBeNull();
  });

  test('a return after the delay locks', async () => {
    const { services } = await launchUnlocked();
    await findClientsScreen();

    await suspendApp(services, 5 * MINUTE_MS);

    expect(queryLockScreen()).toBeVisible();
  });

  test('a return after the delay prompts for biometrics', async () => {
    const { services } = await launchUnlocked();
    await findClientsScreen();

    await suspendApp(services, 5 * MINUTE_MS);

    await waitFor(() => expect(services.biometrics.promptCount).toBe(2));
  });

  test('setting the clock back in the background locks', async () => {
    const { services } = await launchUnlocked();

    await suspendApp(services, -60 * MINUTE_MS);

    expect(queryLockScreen()).toBeVisible();
  });

  test('the delay without a touch locks, with no biometric prompt', async () => {
    const { services } = await launchUnlocked();
    await findClientsScreen();

    await advanceTime(5 * MINUTE_MS);

    expect(await screen.findByRole('button', { name: 'Unlock with Face ID' })).toBeVisible();
    expect(services.biometrics.promptCount).toBe(1);
  });

  test('a touch postpones the lock', async () => {
    await launchUnlocked();
    const heading = await findClientsScreen();
    await advanceTime(4 * MINUTE_MS);

    await fireEvent(heading, 'startShouldSetResponderCapture');
    await advanceTime(4 * MINUTE_MS);

    expect(queryLockScreen()).toBeNull();
  });
});

describe('with a sheet open', () => {
  async function openTimeZoneSheet() {
    const environment = createTestEnvironment();
    environment.api.onGet('/me').reply(200, { ...PRACTITIONER, isProfileComplete: false });
    await launchUnlocked(environment);
    await pressButton(/^Time zone/);
    await fillField('Search by city or region', 'Lisbon');
    return environment;
  }

  test('a keystroke postpones the lock', async () => {
    await openTimeZoneSheet();
    await advanceTime(4 * MINUTE_MS);

    await fillField('Search by city or region', 'Lis');
    await advanceTime(4 * MINUTE_MS);

    expect(queryLockScreen()).toBeNull();
  });

  test('the lock covers the sheet', async () => {
    await openTimeZoneSheet();

    await advanceTime(5 * MINUTE_MS);

    expect(queryLockScreen()).toBeVisible();
    expect(screen.queryByLabelText('Search by city or region')).toBeNull();
  });

  test('the sheet and its text are kept after unlock', async () => {
    const { services } = await openTimeZoneSheet();
    await advanceTime(5 * MINUTE_MS);
    services.biometrics.isAccepted = true;

    await pressButton('Unlock with Face ID');

    expect(await screen.findByLabelText('Search by city or region')).toHaveDisplayValue('Lisbon');
  });
});

describe('biometrics', () => {
  test('after cancelling the prompt, leaving and coming back, the app is still locked', async () => {
    const { services } = await launchLocked();

    await suspendApp(services, 1_000);

    await waitFor(() => expect(services.biometrics.promptCount).toBe(2));
    expect(queryLockScreen()).toBeVisible();
  });

  test('closing the prompt does not open it again', async () => {
    const { services } = await launchLocked();

    await setAppState(services, 'inactive');
    await setAppState(services, 'active');

    expect(services.biometrics.promptCount).toBe(1);
  });

  test('closing a prompt that sent the app to the background does not open it again', async () => {
    const { services } = await launchLocked();
    const authenticate = jest.spyOn(services.biometrics, 'authenticate').mockReturnValue(new Promise(() => {}));
    await pressButton(/^Unlock/);

    await suspendApp(services, 0);

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('14 days without reaching the server end the auth session', async () => {
    const { services } = await launchLocked();
    services.biometrics.isAccepted = true;

    await suspendApp(services, 14 * DAY_MS);

    expect(await screen.findByText(/after 14 days without connecting/)).toBeVisible();
  });
});

describe('password', () => {
  async function launchLockedOffline() {
    const environment = await launchLocked({ biometricType: null });
    await screen.findByRole('heading', { name: 'Clients', includeHiddenElements: true });
    await setOnline(environment.services, false);
    return environment;
  }

  async function submitWrongPasswords(expectedMessages) {
    for (const message of expectedMessages) {
      await submitPassword('wrong password');
      await screen.findByText(message);
    }
  }

  test('online, the server checks it', async () => {
    const { api } = await launchLocked();
    api.onPost('/auth/reauthenticate').reply(200, { reauthenticationToken: 'token-1' });
    await pressButton('Use password');

    await submitPassword(PASSWORD);

    expect(await findClientsScreen()).toBeVisible();
    expect(getRequestBodies(api, 'post', '/auth/reauthenticate')).toEqual([{ password: PASSWORD }]);
  });

  test("the server's refusal overrides the stored verifier", async () => {
    const { api } = await launchLocked({ biometricType: null });
    api.onPost('/auth/reauthenticate').reply(...buildInvalidCredentialsReply('Wrong password.'));

    await submitPassword(PASSWORD);

    expect(await screen.findByText('That password isn’t right. 4 tries left.')).toBeVisible();
  });

  test('offline, the stored verifier checks it', async () => {
    await launchLockedOffline();

    await submitPassword(PASSWORD);

    expect(await findClientsScreen()).toBeVisible();
  });

  test('the stored verifier checks it when the server times out', async () => {
    const { api } = await launchLocked({ biometricType: null });
    api.onPost('/auth/reauthenticate').timeout();

    await submitPassword(PASSWORD);

    expect(await findClientsScreen()).toBeVisible();
  });

  test('five wrong passwords, counted across a restart, end the auth session', async () => {
    const { relaunch } = await launchLockedOffline();
    await submitWrongPasswords([/4 tries left/, /3 tries left/, /2 tries left/]);
    await relaunch({ shouldUnlock: false });
    await submitWrongPasswords([/One try left/]);

    await submitPassword('wrong password');

    await findSignInScreen();
    expect(screen.getByText(/after five wrong passwords/)).toBeVisible();
  });

  test('unlocking resets the count', async () => {
    const { relaunch } = await launchLockedOffline();
    await submitWrongPasswords([/4 tries left/, /3 tries left/]);
    await submitPassword(PASSWORD);
    await findClientsScreen();
    await relaunch({ shouldUnlock: false });

    await submitPassword('wrong password');

    expect(await screen.findByText(/4 tries left/)).toBeVisible();
  });
});
