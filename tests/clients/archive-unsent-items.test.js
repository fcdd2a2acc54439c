import { screen } from '@testing-library/react-native';

import { itemAdded } from '@/store/outbox-slice';

import { pressButton } from '../support/actions';
import { createClientEnvironment, openOverview } from '../support/environments/client';
import { LINK_PATH } from '../support/fixtures/clients';
import { buildAssignmentItem } from '../support/fixtures/outbox-items';
import { flushStorage } from '../support/phone';
import { readStoredState, updateStoredState } from '../support/stored-state';

/** Network errors keep two assignments for Maya, and one for another client, in the outbox. */
async function openArchiveDialog() {
  const environment = createClientEnvironment();
  environment.api.onPost('/assignments').networkError();
  await updateStoredState(environment.services, [
    itemAdded(buildAssignmentItem({ id: 'item-1' })),
    itemAdded(buildAssignmentItem({ id: 'item-2' })),
    itemAdded(buildAssignmentItem({ id: 'other-client-item', linkId: 'link-2' })),
  ]);
  await openOverview(environment);
  await pressButton('Client options');
  await pressButton('Archive client');
  return environment;
}

async function closeAppAndReadItemIds(services) {
  await flushStorage(services);
  await screen.unmount();
  return (await readStoredState(services)).outbox.items.map(({ id }) => id);
}

test('the confirmation warns of the client’s unsent items', async () => {
  await openArchiveDialog();

  expect(screen.getByText('2 messages or activities that haven’t been sent will be deleted.')).toBeOnTheScreen();
});

test('archiving deletes only that client’s unsent items', async () => {
  const { services } = await openArchiveDialog();

  await pressButton('Archive');
  await screen.findByText('Maya Okafor was archived');

  expect(await closeAppAndReadItemIds(services)).toEqual(['other-client-item']);
});

test('a failed archiving keeps the unsent items', async () => {
  const { api, services } = await openArchiveDialog();
  api.onPatch(LINK_PATH).reply(500);

  await pressButton('Archive');
  await screen.findByText('Something went wrong on our side. Please try again.');

  expect(await closeAppAndReadItemIds(services)).toEqual(['item-1', 'item-2', 'other-client-item']);
});
