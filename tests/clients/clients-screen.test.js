import { fireEvent, screen } from '@testing-library/react-native';

import { getClientChips } from '@/components/clients/client-chips';

import { renderApp } from '../support/render-app';
import { createTestEnvironment } from '../support/test-environment';
import { findButton, pressButton, toPage } from './client-environment';
import { buildClient } from './client-fixtures';

const MAYA = buildClient();
const TOMAS = buildClient({ linkId: 'link-2', chatChannelId: 'channel-2', displayName: 'Tomás Ferreira' });

async function openClients(clients) {
  const environment = createTestEnvironment();
  environment.api.onGet('/clients').reply(200, toPage(clients));
  await renderApp(environment);
  await screen.findByLabelText('Search clients');
  return environment;
}

afterEach(() => {
  jest.restoreAllMocks();
});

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
  environment.api.onGet('/clients').reply(200, toPage([MAYA]));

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

test('a failed outbox item adds a "Not sent" chip', () => {
  expect(getClientChips(MAYA, true).map((chip) => chip.label)).toEqual(['Not sent']);
});

test('search ignores case and accents', async () => {
  await openClients([MAYA, TOMAS]);

  await fireEvent.changeText(screen.getByLabelText('Search clients'), 'TOMAS');

  expect(screen.getByText('Tomás Ferreira')).toBeOnTheScreen();
  expect(screen.queryByText('Maya Okafor')).toBeNull();
});

test('a search without a match offers the whole list', async () => {
  await openClients([MAYA]);
  await fireEvent.changeText(screen.getByLabelText('Search clients'), 'Zed');

  await pressButton('Show all clients');

  expect(screen.getByText('Maya Okafor')).toBeOnTheScreen();
});
