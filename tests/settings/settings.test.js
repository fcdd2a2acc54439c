import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressTab } from '../support/actions';
import { createDeferredReply } from '../support/deferred-reply';
import { getRequestBodies } from '../support/mock-api';
import { findSignInScreen } from '../support/queries';
import { renderApp } from '../support/render-app';
import { createTestEnvironment, PRACTITIONER } from '../support/test-environment';

async function openSettings(environment = createTestEnvironment()) {
  environment.api.onPatch('/me').reply(({ data }) => [200, { ...PRACTITIONER, ...JSON.parse(data) }]);
  await renderApp(environment);
  await pressTab('Settings');
  await screen.findByText('Elena Hart');

  return environment;
}

const getPatchBodies = (api) => getRequestBodies(api, 'patch', '/me');

test.each([
  ['Messaging', 'messagingEnabled'],
  ['Alert me about messages', 'notifyOnMessage'],
  ['Alert me about activities', 'notifyOnCompletion'],
  ['Alert me about help requests', 'notifyOnHelpRequest'],
])('the switch "%s" saves %s', async (name, fieldName) => {
  const { api } = await openSettings();

  await fireEvent.press(screen.getByRole('switch', { name }));

  await screen.findByRole('switch', { name, checked: false });
  await waitFor(() => expect(getPatchBodies(api)).toEqual([{ [fieldName]: false }]));
});

test('a switch that fails to save reverts and says why', async () => {
  const { api } = await openSettings();
  api.onPatch('/me').networkError();

  await fireEvent.press(screen.getByRole('switch', { name: 'Messaging' }));

  await screen.findByText('This needs a connection. Check yours and try again.');
  expect(await screen.findByRole('switch', { name: 'Messaging', checked: true })).toBeOnTheScreen();
});

test('a second switch is saved only after the reply to the first', async () => {
  const { api } = await openSettings();
  const { handler, sendReply } = createDeferredReply();
  api.onPatch('/me').reply(handler);

  await userEvent.press(screen.getByRole('switch', { name: 'Messaging' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Alert me about messages' }));
  expect(getPatchBodies(api)).toEqual([{ messagingEnabled: false }]);

  await sendReply(200, { ...PRACTITIONER, messagingEnabled: false });
  await waitFor(() => expect(getPatchBodies(api)).toEqual([{ messagingEnabled: false }, { notifyOnMessage: false }]));
});

test('choosing an auto-lock delay saves it', async () => {
  const { api } = await openSettings();

  await pressButton(/Auto-lock/);
  await fireEvent.press(await screen.findByRole('radio', { name: '15 min' }));

  await screen.findByText('After 15 min');
  await waitFor(() => expect(getPatchBodies(api)).toEqual([{ autoLockMinutes: 15 }]));
});

test('a denied permission links to the phone’s settings', async () => {
  const environment = createTestEnvironment();
  environment.services.notificationPermission.status = 'denied';
  await openSettings(environment);

  await pressButton('Open phone settings');

  expect(environment.services.device.openedSettingsCount).toBe(1);
});

test('a build without a push provider says so', async () => {
  const environment = createTestEnvironment();
  environment.services.push.token = null;

  await openSettings(environment);

  expect(await screen.findByText('Alerts arrive only while Midweek is open')).toBeOnTheScreen();
});

test('a build without a push provider does not request the permission', async () => {
  const environment = createTestEnvironment();
  environment.services.push.token = null;
  environment.services.notificationPermission.status = 'undetermined';

  await openSettings(environment);

  await screen.findByText('Alerts arrive only while Midweek is open');
  expect(environment.services.notificationPermission.status).toBe('undetermined');
});

test('an edited profile shows in Settings', async () => {
  await openSettings();

  await pressButton(/Elena Hart/);
  await fillField('Your name', 'Elena Hart-Reyes');
  await pressButton('Save');

  expect(await screen.findByText('Elena Hart-Reyes')).toBeOnTheScreen();
});

test('a changed time zone reloads the client list', async () => {
  const { api } = await openSettings();
  await pressButton(/Elena Hart/);
  await pressButton(/^Time zone/);
  await fireEvent.press(await screen.findByRole('radio', { name: /^Honolulu/ }));
  api.resetHistory();

  await pressButton('Save');

  await waitFor(() => expect(api.history.get.map(({ url }) => url)).toContain('/clients'));
});

test('a save that ends after its form was discarded does not close the next screen', async () => {
  const { api } = await openSettings();
  const { handler, sendReply } = createDeferredReply();
  api.onPatch('/me').reply(handler);
  await pressButton(/Elena Hart/);
  await fillField('Your name', 'Elena Hart-Reyes');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');
  await pressButton(/Availability note/);

  await sendReply(200, PRACTITIONER);

  await screen.findByText('Profile saved');
  expect(screen.getByLabelText('Your note (optional)')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Settings' })).toBeNull();
});

test('leaving a changed form asks first', async () => {
  await openSettings();

  await pressButton(/Availability note/);
  await fillField('Your note (optional)', 'Weekdays only');
  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an availability note over 500 characters is refused with the limit', async () => {
  const { api } = await openSettings();

  await pressButton(/Availability note/);
  await fillField('Your note (optional)', 'a'.repeat(501));
  await pressButton('Save');

  expect(await screen.findByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(getPatchBodies(api)).toEqual([]);
});

test('signing out after confirmation returns to Sign in', async () => {
  await openSettings();

  await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out of Midweek?');
  await pressButton('Sign out');

  expect(await findSignInScreen()).toBeOnTheScreen();
});
