import { buildPage } from '../mock-api';
import { createTestEnvironment } from '../test-environment';

export function mockInvitationList(api, invitations) {
  const pendingCount = invitations.filter(
    ({ fromRole, status }) => fromRole === 'client' && status === 'pending',
  ).length;

  api.onGet('/invitations').reply(200, { ...buildPage(invitations), pendingCount });
}

export function createInvitationEnvironment(invitations = []) {
  const environment = createTestEnvironment();
  mockInvitationList(environment.api, invitations);
  return environment;
}
