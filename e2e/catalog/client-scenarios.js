import { createClient, PASSWORD } from '../support/accounts';
import { LONG_NAME, SEEDED_PRACTITIONER } from './practices';

export const CLIENT_SCENARIOS = {
  async clients({ app, phone }) {
    await app.captureQueryStates('clients', /\/clients$/, () => phone.launchAs(SEEDED_PRACTITIONER));
    await app.captureState('clients', 'Needs attention');
    await phone.setAirplaneMode(true);
    await app.captureState('clients-offline-cached', 'Last updated');
    await phone.setAirplaneMode(false);
    await app.fillSearch('Zebedee');
    await app.captureState('clients-no-match', 'No matching clients');
  },

  async invitations({ app, phone }) {
    await app.captureQueryStates('invitations', /\/invitations$/, async () => {
      await phone.launchAs(SEEDED_PRACTITIONER);
      await app.tapControl('Invite client');
      await app.tapControl('See all invitations');
    });
    await app.captureState('invitations', 'Received');
    await app.tapControl('Accept, Grace Mbeki');
    await app.captureState('invitations-expired', 'This invitation has expired.');
    await app.tapControl(/^Decline/);
    await app.captureState('invitations-decline-dialog', 'Decline this invitation?');
    await app.tapControl('Cancel');
    await app.tapControl(/^Show code/);
    await app.captureState('invitation-code', 'Invitation ready');
  },

  async 'invite-client'({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    await app.captureState('clients-empty', 'No clients yet');
    await app.tapControl('Invite a client');
    await app.captureState('invite-client', 'You’ll get a code');
    await app.tapControl('See all invitations');
    await app.captureState('invitations-empty', 'No invitations yet');
    await app.tapControl('Scan a client’s code');
    await app.captureState('redeem-code', 'Type the 6 characters');
    await app.tapControl('Deny camera');
    await app.captureState('redeem-code-camera-denied', 'Midweek can’t use the camera');
    await app.tapControl('Add client');
    await app.captureState('redeem-code-invalid', 'Enter the 6 letters');
    await app.tapControl('Back');
    await app.tapControl('Invite client');

    await app.tapControl('Create invitation');
    await app.captureState('invite-client-invalid', 'Enter an email.');
    await app.fillField('Client’s name', LONG_NAME);
    await app.fillField('Client’s email', 'maria@example.com');
    await app.captureSubmissionStates('invite-client', /\/invitations$/, () => app.tapControl('Create invitation'));
    await app.tapControl('Back');
    await app.captureState('discard-dialog', 'Discard your changes?');
  },

  async 'invitation-results'({ app, phone, practitioner }) {
    const client = await createClient();
    const invitee = { inviteeName: client.displayName, inviteeEmail: client.email };
    const { code } = await practitioner.http.post('/invitations', invitee);
    await phone.launchAs(practitioner);
    await app.tapControl(/^Pending invitations/);
    await app.tapControl(/^Revoke/);
    await app.captureState('invitations-revoke-dialog', 'Revoke this invitation?');
    await app.tapControl('Cancel');
    await app.tapControl(/^Show code/);
    await client.redeemCode(code);
    await app.captureState('invitation-code-accepted', 'has joined');
  },

  async 'unavailable-invitation'({ app, phone, practitioner }) {
    const invitee = { inviteeName: 'Noah Kim', inviteeEmail: 'noah@example.com' };
    const { id } = await practitioner.http.post('/invitations', invitee);
    await phone.launchAs(practitioner);
    await app.tapControl(/^Pending invitations/);
    await app.tapControl(/^Show code/);
    await phone.setAirplaneMode(true);
    await practitioner.http.post(`/invitations/${id}/revoke`);
    await phone.setAirplaneMode(false);
    await app.captureState('invitation-code-closed', 'This code no longer works');
  },

  async 'unavailable-messaging'({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await practitioner.http.patch('/me', { messagingEnabled: false });
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.openTab('Messages');
    await app.captureState('messages-off-for-all', /^Messaging is off$/);
  },

  async 'client-menu'({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.tapControl('Client options');
    await app.captureState('client-menu', 'Export record');
    await app.tapControl('Rename');
    await app.captureState('rename-sheet', 'Rename client');
    await app.fillField('Name', `${LONG_NAME} Jr`);
    await app.tapControl('Save');
    await app.captureState('rename-sheet-invalid', 'characters or fewer');
    await app.tapControl('Close');
    await app.tapControl('Discard');

    await app.tapControl('Client options');
    await app.tapControl('Archive client');
    await app.captureState('archive-dialog', 'Archive Maya?');
    await app.tapControl('Export record first');
    await app.captureState('password-dialog', 'Confirm your password');
    await app.tapControl('Continue');
    await app.captureState('password-dialog-invalid', 'Enter your password.');
    await app.fillField('Password', PASSWORD);
    await app.captureSubmissionStates('export-dialog', /\/export$/, async () => {
      await app.tapControl('Continue');
      await app.waitForText('Exporting the record');
    });

    await practitioner.http.patch(`/links/${client.linkId}`, { status: 'archived' });
    await app.captureState('client-archived', 'This client has been archived');
  },
};
