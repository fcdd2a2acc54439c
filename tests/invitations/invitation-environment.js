import { toPage } from '../clients/client-environment';
import { createTestEnvironment } from '../support/test-environment';

export function buildInvitation(fields) {
  return {
    id: 'invitation-1',
    fromRole: 'practitioner',
    linkId: null,
    inviteeEmail: 'noah@example.com',
    counterpartName: 'Noah Kim',
    counterpartEmail: 'noah@example.com',
    code: 'K7M4QX',
    status: 'pending',
    expiresAt: '2027-01-25T15:00:00Z',
    ...fields,
  };
}

export function listInvitations(api, invitations) {
  const pendingCount = invitations.filter(
    ({ fromRole, status }) => fromRole === 'client' && status === 'pending',
  ).length;

  api.onGet('/invitations').reply(200, { ...toPage(invitations), pendingCount });
}

export function createInvitationEnvironment(invitations = []) {
  const environment = createTestEnvironment();
  listInvitations(environment.api, invitations);
  return environment;
}
