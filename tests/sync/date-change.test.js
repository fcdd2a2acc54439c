import { act, screen } from '@testing-library/react-native';

import { pressTab } from '../support/actions';
import { advanceTime, MINUTE_MS } from '../support/clock';
import { buildClient } from '../support/fixtures/clients';
import { buildPage, getRequests } from '../support/mock-api';
import { setOnline, suspendApp } from '../support/phone';
import { findButton } from '../support/queries';
import { renderApp } from '../support/render-app';
import { createTestEnvironment } from '../support/test-environment';

const BEFORE_MIDNIGHT_IN_NEW_YORK = '2027-01-11T23:58:00-05:00';
const BEFORE_MIDNIGHT_IN_TOKYO = '2027-01-11T23:58:00+09:00';

const advanceMinutes = (minuteCount) => advanceTime(minuteCount * MINUTE_MS);
const countClientListRequests = (api) => getRequests(api, 'get', '/clients').length;

async function launchAt(time, clientFields) {
  jest.useFakeTimers({ advanceTimers: true, now: new Date(time) });
  const environment = createTestEnvironment();
  environment.api.onGet('/clients').reply(200, buildPage([buildClient(clientFields)]));
  await renderApp(environment);
  await findButton(/^Maya Okafor/);
  await advanceMinutes(0.1);
  environment.api.resetHistory();
  return environment;
}

test('midnight in the practitioner’s time zone reloads the client list once', async () => {
  const { api } = await launchAt(BEFORE_MIDNIGHT_IN_NEW_YORK, { clientTimeZone: 'Asia/Tokyo' });

  await advanceMinutes(4);

  expect(countClientListRequests(api)).toBe(1);
});

test('midnight in a client’s time zone reloads the client list', async () => {
  const { api } = await launchAt(BEFORE_MIDNIGHT_IN_TOKYO, { clientTimeZone: 'Asia/Tokyo' });

  await advanceMinutes(4);

  expect(countClientListRequests(api)).toBe(1);
});

test('midnight in any other time zone reloads nothing', async () => {
  const { api } = await launchAt(BEFORE_MIDNIGHT_IN_TOKYO);

  await advanceMinutes(4);

  expect(api.history.get).toEqual([]);
});

test('offline, the heading "Today" becomes "Yesterday" at midnight', async () => {
  const { api, services, socketServer } = await launchAt(BEFORE_MIDNIGHT_IN_NEW_YORK);
  const notification = { id: 'notification-1', kind: 'invitation', createdAt: BEFORE_MIDNIGHT_IN_NEW_YORK };
  api.onGet('/notifications').reply(200, { ...buildPage([notification]), unreadCount: 1 });
  await act(async () => socketServer.emit('notification:new', notification));
  await pressTab(/^Notifications/);
  await screen.findByRole('heading', { name: 'Today' });
  await setOnline(services, false);

  await advanceMinutes(4);

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeOnTheScreen();
});

test('an elapsed time is current on the return from the background', async () => {
  const { services } = await launchAt('2027-01-11T12:10:00-05:00', { lastActivityAt: '2027-01-11T12:00:00-05:00' });
  await suspendApp(services, 4 * MINUTE_MS);

  expect(screen.getByRole('button', { name: /Active 14 min ago/ })).toBeOnTheScreen();
});
