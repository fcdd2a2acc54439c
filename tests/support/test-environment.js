import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

import { createAirplaneModeAdapter } from '../../dev/fakes/airplane-mode-adapter';
import { createFakeServices } from '../../dev/fakes/fake-services';
import { createFakeSocketServer } from './fake-socket-server';
import { EMPTY_PAGE } from './mock-api';

export const ACCOUNT_ID = '00000000-0000-4000-8000-000000000001';
export const TOKENS = { accessToken: 'access-1', refreshToken: 'refresh-1', expiresIn: 600, accountId: ACCOUNT_ID };
export const PRACTITIONER = {
  id: ACCOUNT_ID,
  email: 'elena@example.com',
  displayName: 'Elena Hart',
  credential: 'counselor',
  timeZone: 'America/New_York',
  isProfileComplete: true,
  messagingEnabled: true,
  notifyOnMessage: true,
  notifyOnCompletion: true,
  notifyOnHelpRequest: true,
  availabilityNote: '',
  autoLockMinutes: 5,
  remainingRecoveryCodeCount: 10,
  createdAt: '2026-01-05T14:00:00Z',
};

/**
 * One simulated phone and the server behind it. `api` answers as for a new practitioner; a handler that a test
 * registers for the same method and URL replaces the default, and any other request gets a 404.
 */
export function createTestEnvironment() {
  const fakeServices = createFakeServices();
  const api = new MockAdapter(axios.create());
  const socketServer = createFakeSocketServer(fakeServices.connectivity);

  api.onPost('/auth/refresh').reply(200, TOKENS);
  api.onPost('/auth/logout').reply(204);
  api.onGet('/me').reply(200, PRACTITIONER);
  api.onPut('/me/push-token').reply(204);
  api.onGet('/clients').reply(200, EMPTY_PAGE);
  api.onGet('/invitations').reply(200, EMPTY_PAGE);
  api.onGet('/templates').reply(200, EMPTY_PAGE);
  api.onGet('/notifications').reply(200, { ...EMPTY_PAGE, unreadCount: 0 });

  const transport = {
    apiUrl: 'https://api.midweek.test',
    httpAdapter: createAirplaneModeAdapter(api.adapter(), fakeServices.connectivity),
    createSocket: socketServer.createSocket,
  };
  return { services: { ...fakeServices, transport }, api, socketServer };
}
