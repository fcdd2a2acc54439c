import { createUniqueEmail, devApi } from './support/accounts';
import { getAuthenticatorCode, signIn, signUp, submitCredentials } from './support/auth-steps';
import { expect, test } from './support/fixtures';

async function signOutFromLockScreen(page, phone) {
  await phone.setBiometrics('reject');
  await phone.relaunch({ shouldUnlock: false });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

async function submitRecoveryCode(page, email, recoveryCode) {
  await submitCredentials(page, { email });
  await page.getByRole('button', { name: 'Use a recovery code' }).click();
  await page.getByRole('textbox', { name: 'Recovery code' }).fill(recoveryCode);
  await page.getByRole('button', { name: 'Continue' }).click();
}

test('acceptance check 1: a new practitioner sees "No clients yet" with an invite button', async ({ page, phone }) => {
  await phone.launchSignedOut();

  await signUp(page, { email: createUniqueEmail() });

  await expect(page.getByText('No clients yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Invite a client' })).toBeVisible();
});

test('a wrong password is explained inline', async ({ page, phone, practitioner }) => {
  await phone.launchSignedOut();

  await submitCredentials(page, { email: practitioner.email, password: 'not the password' });

  await expect(page.getByRole('alert')).toContainText('That email and password don’t match.');
});

test('a sign-in that gets no reply times out after 15 s with Retry', async ({ page, phone, practitioner }) => {
  await phone.launchSignedOut();
  await page.route('**/auth/login', () => {}, { times: 1 });
  await submitCredentials(page, practitioner);

  await page.getByRole('button', { name: 'Retry' }).click({ timeout: 25_000 });

  await expect(page.getByRole('heading', { name: 'Enter your 6-digit code' })).toBeVisible();
});

test('a recovery code signs in, typed in lower case', async ({ page, phone }) => {
  const email = createUniqueEmail();
  await phone.launchSignedOut();
  const [recoveryCode] = await signUp(page, { email });
  await signOutFromLockScreen(page, phone);

  await submitRecoveryCode(page, email, recoveryCode.toLowerCase());

  await expect(page.getByText('No clients yet')).toBeVisible();
});

test('a recovery code used twice is refused', async ({ page, phone }) => {
  const email = createUniqueEmail();
  await phone.launchSignedOut();
  const [recoveryCode] = await signUp(page, { email });
  await signOutFromLockScreen(page, phone);
  await submitRecoveryCode(page, email, recoveryCode);
  await page.getByText('No clients yet').waitFor();
  await signOutFromLockScreen(page, phone);

  await submitRecoveryCode(page, email, recoveryCode);

  await expect(page.getByRole('alert')).toContainText('isn’t right');
});

test('after a password reset the new password is accepted', async ({ page, phone, practitioner: { email } }) => {
  await phone.launchSignedOut();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'New password' }).fill('quiet harbor lantern');
  await page.getByRole('textbox', { name: 'Code from the email' }).fill(await devApi.getLatestEmailedCode(email));
  await page.getByRole('textbox', { name: 'Authenticator code' }).fill(await getAuthenticatorCode(email));
  await page.getByRole('button', { name: 'Save new password' }).click();

  await submitCredentials(page, { email, password: 'quiet harbor lantern' });

  await expect(page.getByRole('heading', { name: 'Enter your 6-digit code' })).toBeVisible();
});

test('a remote sign-out returns to Sign in and keeps the draft', async ({ page, phone, practitioner }) => {
  await phone.launchAs(practitioner);
  await page.getByRole('button', { name: 'Invite a client' }).click();
  await page.getByRole('textbox', { name: 'Client’s name' }).fill('Noah Berg');
  await practitioner.revokeOtherAuthSession();

  await expect(page.getByText('You’ve been signed out.')).toBeVisible();
  await signIn(page, practitioner);
  await page.getByRole('button', { name: 'Invite a client' }).click();
  await expect(page.getByRole('textbox', { name: 'Client’s name' })).toHaveValue('Noah Berg');
});

test('the app stays signed in when a refresh reply is lost', async ({ page, phone, practitioner, client }) => {
  await phone.launchAs(practitioner);
  await page.getByText(client.displayName).waitFor();
  await page.route('**/overview*', (route) => route.fulfill({ status: 401, json: { code: 'unauthorized' } }), {
    times: 2,
  });
  await page.route(
    '**/auth/refresh',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.getByText(client.displayName).click();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Next session', { exact: true })).toBeVisible();
});
