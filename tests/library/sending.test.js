import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressButtonTwice, pressControl } from '../support/actions';
import { installClock } from '../support/clock';
import { createActivitiesEnvironment, openClientLibrary, openLibraryTab } from '../support/environments/activities';
import { MAYA } from '../support/fixtures/assignments';
import { getRequestBodies } from '../support/mock-api';
import { setOnline } from '../support/phone';

installClock();

async function selectBothClients(environment) {
  await openLibraryTab(environment);
  await pressButton('Send Gratitude journal');
  await pressControl('checkbox', 'Maya Okafor');
  await pressControl('checkbox', 'René Sato');
}

describe('from a client', () => {
  test('Send assigns the template once and returns to Activities', async () => {
    const environment = createActivitiesEnvironment();
    await openClientLibrary(environment);

    await pressButton('Send Gratitude journal');

    expect(await screen.findByLabelText(/^Gratitude journal, Active, Once/)).toBeOnTheScreen();
    expect(getRequestBodies(environment.api, 'post', '/assignments')).toEqual([
      { linkId: 'link-maya', templateId: 'template-gratitude', recurrence: 'once' },
    ]);
  });

  test('Send tapped twice creates one assignment', async () => {
    const environment = createActivitiesEnvironment();
    await openClientLibrary(environment);

    await pressButtonTwice('Send Gratitude journal');

    await screen.findAllByLabelText(/^Gratitude journal, Active/);
    expect(screen.getAllByLabelText(/^Gratitude journal, /)).toHaveLength(1);
    expect(environment.storedAssignments).toHaveLength(1);
  });

  test('Undo ignores a tap that immediately follows Send', async () => {
    await openClientLibrary(createActivitiesEnvironment());
    const sendButton = await screen.findByRole('button', { name: 'Send Gratitude journal' });

    await fireEvent.press(sendButton);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('Undo offline deletes the queued assignment', async () => {
    const environment = createActivitiesEnvironment();
    await openClientLibrary(environment);
    await screen.findByText('Gratitude journal');
    await setOnline(environment.services, false);
    await pressButton('Send Gratitude journal');
    await screen.findByText('Gratitude journal will be sent to Maya when you’re back online');

    await pressButton('Undo');

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  });
});

describe('from the Library tab', () => {
  test('a double tap on the confirmation creates one assignment for each selected client', async () => {
    const environment = createActivitiesEnvironment();
    await selectBothClients(environment);

    await pressButtonTwice('Send to 2 clients');

    await screen.findByText('Gratitude journal sent to 2 clients');
    await waitFor(() =>
      expect(environment.storedAssignments.map(({ linkId }) => linkId).sort()).toEqual(['link-maya', 'link-rene']),
    );
  });

  test('one Undo cancels the assignments of all clients', async () => {
    const environment = createActivitiesEnvironment();
    await selectBothClients(environment);
    await pressButton('Send to 2 clients');
    await waitFor(() => expect(environment.storedAssignments).toHaveLength(2));

    await pressButton('Undo');

    await waitFor(() =>
      expect(environment.storedAssignments.map(({ status }) => status)).toEqual(['cancelled', 'cancelled']),
    );
  });

  test('a selection survives a search that hides it', async () => {
    await openLibraryTab(createActivitiesEnvironment());
    await pressButton('Send Gratitude journal');
    await pressControl('checkbox', 'Maya Okafor');

    await fillField('Search clients', 'rene');
    await pressControl('checkbox', 'René Sato');

    expect(screen.queryByRole('checkbox', { name: 'Maya Okafor' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Send to 2 clients' })).toBeEnabled();
  });

  test('Send is disabled until a client is selected', async () => {
    await openLibraryTab(createActivitiesEnvironment());

    await pressButton('Send Gratitude journal');

    expect(await screen.findByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a practitioner without clients is offered an invitation', async () => {
    await openLibraryTab(createActivitiesEnvironment({ clients: [] }));

    await pressButton('Send Gratitude journal');

    await screen.findByText('Once a client has joined, you can send them this activity.');
    expect(screen.getByRole('button', { name: 'Invite a client' })).toBeOnTheScreen();
  });

  test('the picker mounts only the first rows of 200 clients', async () => {
    const clients = Array.from({ length: 200 }, (_, index) => ({
      ...MAYA,
      linkId: `link-${index}`,
      displayName: `Client ${index}`,
    }));
    await openLibraryTab(createActivitiesEnvironment({ clients }));

    await pressButton('Send Gratitude journal');

    expect((await screen.findAllByRole('checkbox', { name: /^Client/ })).length).toBeLessThanOrEqual(20);
  });
});
