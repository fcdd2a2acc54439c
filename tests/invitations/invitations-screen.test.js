import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createInvitationEnvironment, mockInvitationList } from '../support/environments/invitations';
import { buildInvitation } from '../support/fixtures/invitations';
import { findButton } from '../support/queries';
import { renderApp } from '../support/render-app';

const SENT = buildInvitation();
const RECEIVED = buildInvitation({ id: 'invitation-2', fromRole: 'client', counterpartName: 'Tomás Ferreira' });

async function openInvitations(invitations) {
  const environment = createInvitationEnvironment(invitations);
  await renderApp(environment);
  await pressButton(/^(Pending|Expired) invitations/);
  return environment;
}

test('the banner counts pending invitations in both directions', async () => {
  await renderApp(createInvitationEnvironment([SENT, RECEIVED, buildInvitation({ id: 'old', status: 'accepted' })]));

  expect(await findButton('Pending invitations, 2')).toBeOnTheScreen();
});

test('an expired invitation keeps Accept, which reports the expiry', async () => {
  const { api } = await openInvitations([{ ...RECEIVED, status: 'expired' }]);
  api.onPost('/invitations/invitation-2/accept').reply(410, { code: 'invitation_expired' });

  await pressButton('Accept, Tomás Ferreira');

  expect(await screen.findByText('This invitation has expired.')).toBeOnTheScreen();
});

test('a declined invitation loses its buttons', async () => {
  const { api } = await openInvitations([RECEIVED]);
  await pressButton('Decline, Tomás Ferreira');
  api.onPost('/invitations/invitation-2/decline').reply(200, { ...RECEIVED, status: 'declined' });
  mockInvitationList(api, [{ ...RECEIVED, status: 'declined' }]);

  await pressButton('Decline');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
});

test('cancelling the confirmation revokes nothing', async () => {
  const { api } = await openInvitations([SENT]);
  await pressButton('Revoke, Noah Kim');

  await pressButton('Cancel');

  expect(api.history.post.filter(({ url }) => url.startsWith('/invitations'))).toEqual([]);
});

test('a sent invitation’s code can be copied again', async () => {
  const { services } = await openInvitations([SENT]);
  await pressButton('Show code, Noah Kim');

  await pressButton('Copy code');

  expect(services.clipboard.text).toBe('K7M4QX');
});

test('the shared text names the code and the email that it works for', async () => {
  const { services } = await openInvitations([SENT]);
  await pressButton('Show code, Noah Kim');

  await pressButton('Share');

  expect(services.share.sharedTexts).toEqual([expect.stringMatching(/K7M4QX.*noah@example\.com/)]);
});

test('the code screen changes when the client uses the code', async () => {
  const { api, socketServer } = await openInvitations([SENT]);
  await pressButton('Show code, Noah Kim');
  mockInvitationList(api, [{ ...SENT, status: 'accepted', linkId: 'link-1' }]);

  await act(async () => socketServer.emit('link:changed', { linkId: 'link-1' }));

  expect(await screen.findByText('Noah has joined')).toBeOnTheScreen();
});
