import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { createClientEnvironment, openOverview } from '../support/environments/client';
import { LINK_PATH } from '../support/fixtures/clients';
import { getRequestBodies } from '../support/mock-api';
import { setOnline } from '../support/phone';
import { findButton } from '../support/queries';

async function openMenu(link) {
  const environment = createClientEnvironment({ link });
  const app = await openOverview(environment);
  await pressButton('Client options');
  return { ...environment, ...app };
}

test('renaming trims the name and shows it in the header', async () => {
  await openMenu();
  await pressButton('Rename');

  await fillField('Name', '  Maya O. ');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Maya O.' })).toBeOnTheScreen();
});

test('a typed name survives a restart', async () => {
  const { relaunch } = await openMenu();
  await pressButton('Rename');
  await fillField('Name', 'Maya O.');

  await relaunch();
  await pressButton(/^Maya Okafor/);
  await pressButton('Client options');
  await pressButton('Rename');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya O.');
});

test('a discarded name does not return', async () => {
  await openMenu();
  await pressButton('Rename');
  await fillField('Name', 'Maya O.');
  await pressButton('Close');
  await pressButton('Discard');

  await pressButton('Client options');
  await pressButton('Rename');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya Okafor');
});

test('a blank name is refused', async () => {
  const { api } = await openMenu();
  await pressButton('Rename');

  await fillField('Name', ' ');
  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(api.history.patch).toEqual([]);
});

test('a failed rename keeps the typed name', async () => {
  const { services } = await openMenu();
  await pressButton('Rename');
  await fillField('Name', 'Maya O.');
  await setOnline(services, false);

  await pressButton('Save');

  expect(await screen.findByText('This needs a connection. Check yours and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Maya O.');
});

test('closing a changed name asks first', async () => {
  await openMenu();
  await pressButton('Rename');
  await fillField('Name', 'Maya O.');

  await userEvent.press(screen.getByLabelText('Close', { includeHiddenElements: true }));

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

test('the switch turns messaging off for this client', async () => {
  const { api } = await openMenu();

  await fireEvent.press(screen.getByRole('switch', { name: /^Messaging/ }));

  await waitFor(() => expect(getRequestBodies(api, 'patch', LINK_PATH)).toEqual([{ messagingEnabled: false }]));
  expect(screen.getByRole('switch', { name: /^Messaging/ })).not.toBeChecked();
});

test('the switch returns to its state when the change fails', async () => {
  const { api } = await openMenu();
  api.onPatch(LINK_PATH).reply(500);

  await fireEvent.press(screen.getByRole('switch', { name: /^Messaging/ }));
  await screen.findByText('Something went wrong on our side. Please try again.');

  expect(screen.getByRole('switch', { name: /^Messaging/ })).toBeChecked();
});
