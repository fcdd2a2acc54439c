import { expect } from '@playwright/test';

import { createDevApi } from '../../dev/simulator/dev-api.mjs';
import { devApi, PASSWORD } from './accounts';
import { serverUrl } from './settings';

const fillField = (page, name, value) => page.getByRole('textbox', { name, exact: true }).fill(value);
const tapButton = (page, name) => page.getByRole('button', { name, exact: true }).click();

// Both steps of a flow can hold a field of the same name, so each step first waits for its own heading.
const waitForHeading = (page, name) => expect(page.getByRole('heading', { name, exact: true })).toBeVisible();

export async function getAuthenticatorCode(email, timeHeaders) {
  const [{ code }] = await createDevApi(serverUrl, timeHeaders).getAuthenticatorCodes(email);
  return code;
}

/** Goes from Sign in to Clients as a new practitioner, and resolves to the recovery codes. */
export async function signUp(page, { email, displayName = 'Elena Hart' }) {
  await tapButton(page, 'Create an account');
  await waitForHeading(page, 'Welcome to Midweek');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', PASSWORD);
  await tapButton(page, 'Create account');

  await waitForHeading(page, 'Check your email');
  await fillField(page, '6-digit code', await devApi.getLatestEmailedCode(email));

  await waitForHeading(page, 'Set up your authenticator');
  await fillField(page, '6-digit code', await getAuthenticatorCode(email));

  await waitForHeading(page, 'Recovery codes');
  const recoveryCodes = await page.getByRole('listitem').allTextContents();
  await page.getByRole('checkbox', { name: 'I’ve saved my recovery codes' }).click();
  await tapButton(page, 'Continue');

  await fillField(page, 'Your name', displayName);
  await page.getByText('Counselor', { exact: true }).click();
  await tapButton(page, 'Finish');
  await waitForHeading(page, 'Clients');
  return recoveryCodes;
}

export async function submitCredentials(page, { email, password = PASSWORD }) {
  await waitForHeading(page, 'Sign in');
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Continue');
}

/** `timeHeaders` are those that the page sends, if it sends any. */
export async function signIn(page, credentials, timeHeaders) {
  await submitCredentials(page, credentials);
  await waitForHeading(page, 'Enter your 6-digit code');
  await fillField(page, '6-digit code', await getAuthenticatorCode(credentials.email, timeHeaders));
  await waitForHeading(page, 'Clients');
}
