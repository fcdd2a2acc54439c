import { fillField, pressButton } from './actions';
import { PASSWORD } from './render-app';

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
