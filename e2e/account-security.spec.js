import { createHttpClient } from '../dev/simulator/http-client.mjs';
import { devApi, PASSWORD } from './support/accounts';
import { expect, test } from './support/fixtures';
import { serverUrl } from './support/settings';
import { openTab } from './support/steps';

const NEW_PASSWORD = 'lantern orchard river copper';
const anonymousHttp = createHttpClient(serverUrl);

async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

async function confirmPassword(page) {
  const dialog = page.getByRole('dialog', { name: 'Confirm your password' });
  await dialog.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await dialog.getByLabel('Password', { exact: true }).press('Enter');
}

async function submitPasswordChange(page, currentPassword) {
  await openSetting(page, 'Change password');
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password', { exact: true }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save new password' }).click();
}

function requestChallenge({ email }, password) {
  return anonymousHttp.post('/auth/login', { email, password });
}

test.beforeEach(({ phone, practitioner }) => phone.launchAs(practitioner));

test('a changed password signs in', async ({ page, practitioner }) => {
  await submitPasswordChange(page, PASSWORD);

  await expect(page.getByText('Password changed')).toBeVisible();
  expect(await requestChallenge(practitioner, NEW_PASSWORD)).toHaveProperty('challengeToken');
});

test('a wrong current password is reported under its field', async ({ page }) => {
  await submitPasswordChange(page, 'not the right password');

  await expect(page.getByRole('alert')).toContainText('isn’t right');
});

test('a new recovery code signs in', async ({ page, practitioner }) => {
  await openSetting(page, 'Recovery codes');
  await page.getByRole('button', { name: 'Get new codes' }).click();
  await confirmPassword(page);
  const code = await page
    .getByText(/^\w{5}-\w{5}$/)
    .first()
    .textContent();

  const { challengeToken } = await requestChallenge(practitioner, PASSWORD);

  expect(await anonymousHttp.post('/auth/mfa', { challengeToken, code })).toHaveProperty('accessToken');
});

test('the authenticator is replaced with the first code of the new one', async ({ page, practitioner }) => {
  await openSetting(page, 'Authenticator app');
  await page.getByRole('button', { name: 'Replace authenticator' }).click();
  await confirmPassword(page);
  await page.getByText('Set up your authenticator').waitFor();
  const { code } = (await devApi.getAuthenticatorCodes(practitioner.email)).find(({ isEnrolling }) => isEnrolling);

  await page.getByLabel('6-digit code').fill(code);

  await expect(page.getByText('Authenticator replaced')).toBeVisible();
});

test('a device that is signed out remotely is refused', async ({ page, practitioner }) => {
  await openSetting(page, 'Signed-in devices');

  await page.getByRole('button', { name: /^Sign out ./ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText(/signed out$/)).toBeVisible();
  await expect(practitioner.http.get('/me')).rejects.toThrow('unauthorized');
});

test('the access log lists a failed sign-in', async ({ page, practitioner }) => {
  await expect(requestChallenge(practitioner, 'not the right password')).rejects.toThrow('invalid_credentials');

  await openSetting(page, 'Access log');

  await expect(page.getByText('Failed sign-in attempt')).toBeVisible();
});
