import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { getRequestBodies } from '../support/mock-api';
import { findClientsScreen } from '../support/queries';
import { PASSWORD, renderApp } from '../support/render-app';
import { signInThroughScreens, submitCredentials } from '../support/sign-in';
import { createTestEnvironment, PRACTITIONER, TOKENS } from '../support/test-environment';

const TOTP_URI = 'otpauth://totp/Midweek:elena%40example.com?secret=JBSWY3DPEHPK3PXP&issuer=Midweek';
const RECOVERY_CODES = ['ABCDE-FGHJK', 'MNPQR-STUVW'];

async function launchSignedOut() {
  const environment = createTestEnvironment();
  const { api } = environment;
  api.onPost('/auth/signup').reply(200, { challengeToken: 'email-1' });
  api.onPost('/auth/email/verify').reply(200, { challengeToken: 'enroll-1', totpUri: TOTP_URI });
  api.onGet('/me').reply(200, { ...PRACTITIONER, displayName: '', credential: null, isProfileComplete: false });
  api.onPatch('/me').reply(() => {
    api.onGet('/me').reply(200, PRACTITIONER);
    return [200, PRACTITIONER];
  });
  return { ...environment, ...(await renderApp(environment, { isSignedIn: false })) };
}

async function submitSignUp(password = PASSWORD) {
  await pressButton('Create an account');
  await screen.findByText('Welcome to Midweek');
  await fillField('Email', 'elena@example.com');
  await fillField('Password', password);
  await pressButton('Create account');
}

describe('credentials and email', () => {
  test('a short password names the minimum', async () => {
    await launchSignedOut();

    await submitSignUp('eleven char');

    expect(await screen.findByText('Use at least 12 characters.')).toBeVisible();
  });

  test('a common password is explained', async () => {
    const { api } = await launchSignedOut();
    api.onPost('/auth/signup').reply(422, { code: 'password_too_common', message: 'password is common' });

    await submitSignUp('password1234');

    expect(await screen.findByText('That password is too easy to guess. Try a few unrelated words.')).toBeVisible();
  });

  test('a resent code is checked against its own challenge', async () => {
    const { api } = await launchSignedOut();
    api.onPost('/auth/email/resend').reply(200, { challengeToken: 'email-2' });
    await submitSignUp();
    await pressButton('Send a new code');
    await screen.findByText('New code sent to elena@example.com');

    await fillField('6-digit code', '123456');

    await screen.findByText('Set up your authenticator');
    expect(getRequestBodies(api, 'post', '/auth/email/verify')).toEqual([
      { challengeToken: 'email-2', code: '123456' },
    ]);
  });
});

describe('authenticator enrollment', () => {
  async function resumeEnrollment() {
    const environment = await launchSignedOut();
    environment.api.onPost('/auth/login').reply(200, { challengeToken: 'enroll-1', totpUri: TOTP_URI });
    await submitCredentials();
    return environment;
  }

  test('an interrupted enrollment resumes at the next sign-in', async () => {
    await resumeEnrollment();

    expect(await screen.findByText('JBSW Y3DP EHPK 3PXP')).toBeVisible();
  });

  test('the key is copied without spaces', async () => {
    const { services } = await resumeEnrollment();

    await pressButton('Copy setup key');

    expect(services.clipboard.text).toBe('JBSWY3DPEHPK3PXP');
  });

  test('the authenticator app opens with the account', async () => {
    const { services } = await resumeEnrollment();

    await pressButton('Open in authenticator');

    expect(services.device.openedUrls).toEqual([TOTP_URI]);
  });

  test('a missing authenticator app is explained', async () => {
    const { services } = await resumeEnrollment();
    services.device.canOpenUrls = false;

    await pressButton('Open in authenticator');

    expect(await screen.findByText(/No authenticator app found/)).toBeOnTheScreen();
  });
});

describe('recovery codes', () => {
  async function openRecoveryCodes() {
    const environment = await launchSignedOut();
    await signInThroughScreens(environment.api, { ...TOKENS, recoveryCodes: RECOVERY_CODES });
    await screen.findByText('ABCDE-FGHJK');
    return environment;
  }

  test('Continue is disabled until saving is confirmed', async () => {
    await openRecoveryCodes();

    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('Share includes every code', async () => {
    const { services } = await openRecoveryCodes();

    await pressButton('Share');

    expect(services.share.sharedTexts).toEqual(['Midweek recovery codes\nABCDE-FGHJK\nMNPQR-STUVW']);
  });

  test('unconfirmed codes are shown again after a restart', async () => {
    const { relaunch } = await openRecoveryCodes();

    await relaunch();

    expect(await screen.findByText('ABCDE-FGHJK')).toBeVisible();
  });

  test('confirming leads to the profile step', async () => {
    await openRecoveryCodes();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'I’ve saved my recovery codes' }));
    await pressButton('Continue');

    expect(await screen.findByText('One last step')).toBeVisible();
  });
});

describe('profile step', () => {
  async function fillProfile(deviceTimeZone) {
    const environment = await launchSignedOut();
    environment.services.locale.timeZone = deviceTimeZone;
    await signInThroughScreens(environment.api, TOKENS);
    await fillField('Your name', 'Elena Hart');
    await fireEvent.press(screen.getByText('Counselor'));
    return environment;
  }

  test("saves the device's time zone by default", async () => {
    const { api } = await fillProfile('America/Denver');

    await pressButton('Finish');

    await findClientsScreen();
    expect(JSON.parse(api.history.patch[0].data)).toEqual({
      displayName: 'Elena Hart',
      credential: 'counselor',
      timeZone: 'America/Denver',
    });
  });

  test.each([
    ['são paulo', 'Sao Paulo'],
    ['central', 'Chicago'],
    ['europe lis', 'Lisbon'],
  ])('a search for "%s" finds %s', async (searchText, city) => {
    await fillProfile('America/Denver');
    await pressButton('Time zone, Denver time');

    await fillField('Search by city or region', searchText);
    await fireEvent.press(await screen.findByText(city));

    expect(await screen.findByText(`${city} time`)).toBeVisible();
  });

  test('asks for a time zone when the device reports only an offset', async () => {
    await fillProfile('GMT+02:00');

    await pressButton('Finish');

    expect(await screen.findByText('Choose a time zone.')).toBeVisible();
  });
});
