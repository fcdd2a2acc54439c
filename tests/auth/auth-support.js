import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openAccount } from '@/auth/open-account';

import { PASSWORD } from '../support/render-app';
import { ACCOUNT_ID } from '../support/test-environment';

export const replyInvalidCredentials = (message) => [401, { code: 'invalid_credentials', message }];

export async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function getPostBodies(api, url) {
  return api.history.post.filter((request) => request.url === url).map(({ data }) => JSON.parse(data));
}

export const findClientsScreen = () => screen.findByRole('heading', { name: 'Clients' });
export const findSignInScreen = () => screen.findByRole('heading', { name: 'Sign in' });
export const findLockScreen = () => screen.findByRole('heading', { name: 'Midweek is locked' });

export async function submitCredentials(email = 'elena@example.com') {
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await pressButton('Continue');
}

export async function signInThroughScreens(api, tokenReply) {
  api.onPost('/auth/login').reply(200, { challengeToken: 'challenge-1', totpUri: null });
  api.onPost('/auth/mfa').reply(200, tokenReply);
  await submitCredentials();
  await fillField('6-digit code', '123456');
}

export async function setAppState(services, state) {
  await act(async () => services.appState.setState(state));
}

/** Opens the default account's stored state as a launch does, applies `actions`, and returns the result. */
export async function updateStoredState(services, actions = []) {
  const account = await openAccount(services, { tokens: { accountId: ACCOUNT_ID }, onEnd: () => {} });
  actions.forEach((action) => account.store.dispatch(action));
  await account.close();
  return account.store.getState();
}

export const readStoredState = (services) => updateStoredState(services);
