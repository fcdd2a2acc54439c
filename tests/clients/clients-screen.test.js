import { fireEvent, screen, within } from '@testing-library/react-native';

import { itemAdded, itemFailed } from '@/store/outbox-slice';

import { fillField, pressButton } from '../support/actions';
import { buildClient } from '../support/fixtures/clients';
import { buildAssignmentItem } from '../support/fixtures/outbox-items';
import { buildPage } from '../support/mock-api';
import { findButton } from '../support/queries';
import { renderApp } from '../support/render-app';
import { updateStoredState } from '../support/stored-state';
import { createTestEnvironment } from '../support/test-environment';

const MAYA = buildClient();
const TOMAS = buildClient({ linkId: 'link-2', chatChannelId: 'channel-2', displayName: 'Tomás Ferreira' });

async function openClients(clients) {
  const environment = createTestEnvironment();
  environment.api.onGet('/clients').reply(200, buildPage(clients));
  await renderApp(environment);
  await screen.findByLabelText('Search clients');
  return environment;
}

test('without clients, the screen offers an invitation', async () => {
  await renderApp(createTestEnvironment());

  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Invite a client' })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const environment = createTestEnvironment();
  environment.api.onGet('/clients').reply(500);
  await renderApp(environment);
  const retryButton = await findButton('Retry');
  environment.api.onGet('/clients').reply(200, buildPage([MAYA]));

  await fireEvent.press(retryButton);

  expect(await findButton(/^Maya Okafor/)).toBeOnTheScreen();
});

test('clients appear under their triage sections, and an empty section is omitted', async () => {
  await openClients([{ ...TOMAS, section: 'attention' }, MAYA]);

  const texts = screen.getAllByText(/^(Needs attention|Today|All clients|Maya Okafor|Tomás Ferreira)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    'Needs attention',
    'Tomás Ferreira',
    'All clients',
    'Maya Okafor',
  ]);
});

test('a row reads as one sentence, with the most urgent state first', async () => {
  await openClients([
    buildClient({
      hasSelfHarmRequest: true,
      openHelpRequestCount: 2,
      unreadMessageCount: 2,
      daysWithoutCheckIn: 6,
      responseCountSinceLastSession: 5,
      averageMood: 7,
      moodTrend: 'down',
    }),
  ]);

  expect(await findButton(/^Maya Okafor/)).toHaveAccessibleName(
    'Maya Okafor, PHQ-9 item 9, Needs help, 2 unread, No check-in for 6 days, 5 done, ' +
      'Average mood 7.0 out of 10, down from last week, No activity yet',
  );
});

describe('the "Not sent" chip', () => {
  async function openClientsWithOutbox(outboxActions) {
    const environment = createTestEnvironment();
    environment.api.onGet('/clients').reply(200, buildPage([MAYA, TOMAS]));
    environment.api.onPost('/assignments').networkError();
    await updateStoredState(environment.services, outboxActions);
    await renderApp(environment);
  }

  test('marks only the client of a failed outbox item', async () => {
    await openClientsWithOutbox([
      itemAdded(buildAssignmentItem()),
      itemFailed({ itemId: 'item-1', errorCode: 'template_retired' }),
    ]);

    expect(within(await findButton(/^Maya Okafor/)).getByText('Not sent')).toBeOnTheScreen();
    expect(within(await findButton(/^Tomás Ferreira/)).queryByText('Not sent')).toBeNull();
  });

  test('is absent while an item is only queued', async () => {
    await openClientsWithOutbox([itemAdded(buildAssignmentItem())]);

    expect(await findButton(/^Maya Okafor/)).toHaveAccessibleName('Maya Okafor, No activity yet');
  });
});

test('search ignores case and accents', async () => {
  await openClients([MAYA, TOMAS]);

  await fillField('Search clients', 'TOMAS');

  expect(screen.getByText('Tomás Ferreira')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('a search without a match offers the whole list', async () => {
  await openClients([MAYA]);
  await fillField('Search clients', 'Zed');

  await pressButton('Show all clients');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});
