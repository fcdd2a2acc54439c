import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { buildInvalidCredentialsReply, getRequestBodies } from '../support/mock-api';
import { findClientsScreen, findSignInScreen } from '../support/queries';
import { PASSWORD, renderApp } from '../support/render-app';
import { signInThroughScreens, submitCredentials } from '../support/sign-in';
import { createTestEnvironment, PRACTITIONER, TOKENS } from '../support/test-environment';

async function openSignIn() {
  const environment = createTestEnvironment();
  environment.api.onPost('/auth/login').reply(200, { challengeToken: 'challenge-1', totpUri: null });
  environment.api.onPost('/auth/mfa').reply(200, TOKENS);
  const { relaunch } = await renderApp(environment, { isSignedIn: false });
  await findSignInScreen();
  return { ...environment, relaunch };
}

describe('password step', () => {
  test('empty fields are explained and nothing is sent', async () => {
    const { api } = await openSignIn();

    await pressButton('Continue');

    expect(await screen.findByText('Enter an email.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
    expect(api.history.post).toEqual([]);
  });

  test('a pasted email is trimmed', async () => {
    const { api } = await openSignIn();

    await submitCredentials(' elena@example.com ');

    await screen.findByText('Enter your 6-digit code');
    expect(getRequestBodies(api, 'post', '/auth/login')).toEqual([{ email: 'elena@example.com', password: PASSWORD }]);
  });

  test("a wrong password shows the server's message", async () => {
    const { api } = await openSignIn();
    api.onPost('/auth/login').reply(...buildInvalidCredentialsReply('That email or password isn’t right.'));

    await submitCredentials();

    expect(await screen.findByText('That email or password isn’t right.')).toBeVisible();
  });

  test('a timeout offers Retry, which continues', async () => {
    const { api } = await openSignIn();
    api.onPost('/auth/login').timeout();
    await submitCredentials();
    await screen.findByText('This is taking too long. Check your connection and try again.');
    api.onPost('/auth/login').reply(200, { challengeToken: 'challenge-1' });

    await pressButton('Retry');

    expect(await screen.findByText('Enter your 6-digit code')).toBeVisible();
  });
});

describe('second factor', () => {
  test('the sixth digit signs in, unlocked', async () => {
    const { api, services } = await openSignIn();

    await signInThroughScreens(api, TOKENS);

    expect(await findClientsScreen()).toBeVisible();
    expect(services.biometrics.promptCount).toBe(0);
  });

  test('the sign-in survives a restart', async () => {
    const { api, relaunch } = await openSignIn();
    await signInThroughScreens(api, TOKENS);
    await findClientsScreen();

    await relaunch();

    expect(await findClientsScreen()).toBeVisible();
  });

  test('a code pasted with a space is accepted', async () => {
    const { api } = await openSignIn();
    await submitCredentials();

    await fillField('6-digit code', '481 516');

    await findClientsScreen();
    expect(getRequestBodies(api, 'post', '/auth/mfa')).toMatchObject([
      { challengeToken: 'challenge-1', code: '481516' },
    ]);
  });

  test('a wrong code is explained and cleared', async () => {
    const { api } = await openSignIn();
    api.onPost('/auth/mfa').reply(...buildInvalidCredentialsReply('That code isn’t right.'));
    await submitCredentials();

    await fillField('6-digit code', '000000');

    expect(await screen.findByText('That code isn’t right.')).toBeVisible();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });

  test('Retry after a timeout sends the same code', async () => {
    const { api } = await openSignIn();
    api.onPost('/auth/mfa').timeout();
    await submitCredentials();
    await fillField('6-digit code', '481516');
    await screen.findByRole('button', { name: 'Retry' });
    api.onPost('/auth/mfa').reply(200, TOKENS);

    await pressButton('Retry');

    await findClientsScreen();
    expect(getRequestBodies(api, 'post', '/auth/mfa').map(({ code }) => code)).toEqual(['481516', '481516']);
  });

  test('an expired challenge leads back to Sign in', async () => {
    const { api } = await openSignIn();
    api.onPost('/auth/mfa').reply(401, { code: 'challenge_expired', message: 'challengeToken expired' });
    await submitCredentials();
    await fillField('6-digit code', '481516');

    await pressButton('Start again');

    expect(await findSignInScreen()).toBeVisible();
  });

  test('a recovery code signs in', async () => {
    const { api } = await openSignIn();
    await submitCredentials();
    await pressButton('Use a recovery code');

    await fillField('Recovery code', 'ABCDE-FGHJK');
    await pressButton('Continue');

    await findClientsScreen();
    expect(getRequestBodies(api, 'post', '/auth/mfa')).toMatchObject([{ code: 'ABCDE-FGHJK' }]);
  });

  test('a profile that fails to load offers Retry', async () => {
    const { api } = await openSignIn();
    api.onGet('/me').timeout();
    await signInThroughScreens(api, TOKENS);
    await screen.findByText('This didn’t load');
    api.onGet('/me').reply(200, PRACTITIONER);

    await pressButton('Retry');

    expect(await findClientsScreen()).toBeVisible();
  });
});

describe('password reset', () => {
  async function openResetForm() {
    const environment = await openSignIn();
    environment.api.onPost('/auth/password/forgot').reply(200, { challengeToken: 'reset-1' });
    await fillField('Email', 'elena@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    await fillField('Code from the email', '111 222');
    await fillField('New password', 'a brand new passphrase');
    await fillField('Authenticator code', '333444');
    return environment;
  }

  test('sends both codes', async () => {
    const { api } = await openResetForm();
    api.onPost('/auth/password/reset').reply(204);

    await pressButton('Save new password');

    await findSignInScreen();
    expect(getRequestBodies(api, 'post', '/auth/password/reset')).toEqual([
      { challengeToken: 'reset-1', code: '111222', newPassword: 'a brand new passphrase', secondFactorCode: '333444' },
    ]);
  });

  test('returns to Sign in with the email filled', async () => {
    const { api } = await openResetForm();
    api.onPost('/auth/password/reset').reply(204);

    await pressButton('Save new password');

    await findSignInScreen();
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('elena@example.com');
  });

  test('a new code clears the old one and keeps the new password', async () => {
    await openResetForm();

    await pressButton('Send a new code');

    await screen.findByText('New code sent to elena@example.com');
    expect(screen.getByLabelText('Code from the email')).toHaveDisplayValue('');
    expect(screen.getByLabelText('New password')).toHaveDisplayValue('a brand new passphrase');
  });
});
