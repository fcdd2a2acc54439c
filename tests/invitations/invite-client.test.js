import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../support/actions';
import { createDeferredReply } from '../support/deferred-reply';
import { createInvitationEnvironment, mockInvitationList } from '../support/environments/invitations';
import { buildInvitation } from '../support/fixtures/invitations';
import { getRequestBodies } from '../support/mock-api';
import { flushStorage } from '../support/phone';
import { findButton } from '../support/queries';
import { renderApp } from '../support/render-app';

async function fillInvitation(name, email) {
  const environment = createInvitationEnvironment();
  const app = await renderApp(environment);
  await pressButton('Invite client');
  await fillField('Client’s name', name);
  await fillField('Client’s email', email);
  return { ...environment, ...app };
}

test('pasted whitespace is trimmed and collapsed', async () => {
  const { api } = await fillInvitation(' Noah\tKim ', 'noah@example.com ');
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

test('an email that only the server refuses is reported under its field', async () => {
  const { api } = await fillInvitation('Noah Kim', 'noah@example..com');
  api.onPost('/invitations').reply(422, { code: 'validation_failed', fields: { inviteeEmail: 'expected an email' } });

  await pressButton('Create invitation');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^This wasn’t accepted/);
  expect(screen.getByLabelText('Client’s email')).toHaveProp('aria-invalid', true);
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
  await flushStorage(services);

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
  mockInvitationList(api, [buildInvitation()]);

  await sendReply(201, buildInvitation());

  expect(await findButton('Pending invitations, 1')).toBeOnTheScreen();
  expect(screen.queryByText('Invitation ready for Noah')).toBeNull();
});
