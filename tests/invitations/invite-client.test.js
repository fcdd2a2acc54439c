import { act, fireEvent, screen } from '@testing-library/react-native';

import { findButton, getRequestBodies, pressButton } from '../clients/client-environment';
import { createDeferredReply } from '../support/deferred-reply';
import { renderApp } from '../support/render-app';
import { buildInvitation, createInvitationEnvironment, listInvitations } from './invitation-environment';

async function fillInvitation(name, email) {
  const environment = createInvitationEnvironment();
  const app = await renderApp(environment);
  await pressButton('Invite client');
  await fireEvent.changeText(screen.getByLabelText('Client’s name'), name);
  await fireEvent.changeText(screen.getByLabelText('Client’s email'), email);
  return { ...environment, ...app };
}

test('pasted whitespace is trimmed', async () => {
  const { api } = await fillInvitation(' Noah Kim ', 'noah@example.com ');
  api.onPost('/invitations').reply(201, buildInvitation());

  await pressButton('Create invitation');
  await screen.findByText('Invitation ready for Noah');

  expect(getRequestBodies(api, 'post', '/invitations')).toEqual([
    { inviteeName: 'Noah Kim', inviteeEmail: 'noah@example.com' },
  ]);
});

test('a malformed email is refused under its field', async () => {
  await fillInvitation('Noah Kim', 'noah@example');

  await pressButton('Create invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent('Enter an email like name@example.com.');
});

test('an email that already has a link is refused under its field', async () => {
  const { api } = await fillInvitation('Noah Kim', 'noah@example.com');
  api.onPost('/invitations').reply(409, { code: 'already_linked' });

  await pressButton('Create invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent('This person is already one of your clients.');
});

test('leaving a filled form asks first', async () => {
  await fillInvitation('Noah Kim', '');

  await pressButton('Back');

  expect(await findButton('Keep editing')).toBeOnTheScreen();
});

test('the draft survives a restart', async () => {
  const { services, relaunch } = await fillInvitation('Noah Kim', 'noah@');
  await act(async () => services.appState.setState('background'));
  await act(async () => services.appState.setState('active'));

  await relaunch();
  await pressButton('Invite client');

  expect(screen.getByLabelText('Client’s email')).toHaveDisplayValue('noah@');
});

test('a reply that arrives after the form was discarded leaves Clients on screen', async () => {
  const { api } = await fillInvitation('Noah Kim', 'noah@example.com');
  const { handler, sendReply } = createDeferredReply();
  api.onPost('/invitations').reply(handler);
  await pressButton('Create invitation');
  await pressButton('Back');
  await pressButton('Discard');
  listInvitations(api, [buildInvitation()]);

  await sendReply(201, buildInvitation());

  expect(await findButton('Pending invitations, 1')).toBeOnTheScreen();
  expect(screen.queryByText('Invitation ready for Noah')).toBeNull();
});
