import { createUniqueEmail, devApi, PASSWORD } from '../support/accounts';
import { getAuthenticatorCode, submitCredentials } from '../support/auth-steps';

export const AUTH_SCENARIOS = {
  async 'sign-in'({ app, page, phone, practitioner }) {
    await phone.launchSignedOut();
    await app.captureState('sign-in', 'Sign in');
    await app.tapControl('Continue');
    await app.captureState('sign-in-invalid', 'Enter an email.');
    await app.captureSubmissionStates('sign-in', /\/auth\/login$/, () => submitCredentials(page, practitioner));

    await app.tapControl('Continue');
    await app.captureState('authenticator-code', 'Enter your 6-digit code');
    await app.fillField('6-digit code', '000000');
    await app.captureState('authenticator-code-invalid', /isn’t right/);
    await app.tapControl('Use a recovery code');
    await app.captureState('recovery-code', 'Enter a recovery code');
    await app.tapControl('Continue');
    await app.captureState('recovery-code-invalid', 'Enter a recovery code.');
  },

  async 'password-reset'({ app, phone, practitioner }) {
    await phone.launchSignedOut();
    await app.tapControl('Forgot password?');
    await app.captureState('forgot-password', 'Forgot your password?');
    await app.tapControl('Send code');
    await app.captureState('forgot-password-invalid', 'Enter an email.');

    await app.fillField('Email', practitioner.email);
    await app.tapControl('Send code');
    await app.captureState('reset-password', 'Choose a new password');
    await app.tapControl('Save new password');
    await app.captureState('reset-password-invalid', 'Enter the 6 digits');
  },

  async 'sign-up'({ app, phone }) {
    const email = createUniqueEmail();
    await phone.launchSignedOut();
    await app.tapControl('Create an account');
    await app.captureState('sign-up', 'Welcome to Midweek');
    await app.tapControl('Create account');
    await app.captureState('sign-up-invalid', 'Use at least 12 characters.');

    await app.fillField('Email', email);
    await app.fillField('Password', PASSWORD);
    await app.tapControl('Create account');
    await app.captureState('verify-email', 'Check your email');
    await app.fillField('6-digit code', await devApi.getLatestEmailedCode(email));
    await app.captureState('enroll-authenticator', 'Set up your authenticator');
    await app.fillField('6-digit code', await getAuthenticatorCode(email));
    await app.captureState('save-recovery-codes', 'Save these somewhere safe');

    await app.tapControl('I’ve saved my recovery codes');
    await app.tapControl('Continue');
    await app.captureState('profile-setup', 'One last step');
    await app.tapControl('Finish');
    await app.captureState('profile-setup-invalid', 'Enter a name.');
    await app.tapControl(/^Time zone/);
    await app.captureState('time-zone-sheet', /^Time zone$/);
    await app.fillSearch('Atlantis');
    await app.captureState('time-zone-sheet-no-match', 'No time zone found');
  },

  async lock({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    await phone.setBiometrics('reject');
    await phone.relaunch({ shouldUnlock: false });
    await app.captureState('lock', 'Use password');
    await app.tapControl('Use password');
    await app.captureState('lock-password', /^Password$/);
    await app.fillField('Password', 'not-the-password');
    await app.tapControl('Unlock');
    await app.captureState('lock-password-invalid', 'tries left');
    await app.tapControl('Sign out');
    await app.captureState('lock-sign-out-dialog', 'Sign out of Midweek?');
  },

  async 'remote-sign-out'({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    const { items: authSessions } = await practitioner.http.get('/auth/sessions');
    await practitioner.http.delete(`/auth/sessions/${authSessions.find(({ isCurrent }) => !isCurrent).id}`);
    await app.captureState('sign-in-signed-out', 'You’ve been signed out.');
  },

  async 'start-up'({ app, page, phone, practitioner }) {
    await app.captureQueryStates('account', /\/me$/, () => phone.launchAs(practitioner));
    await app.waitForText('No clients yet');

    // A client without a name makes the list throw.
    await page.route('**/api/clients', (route) => route.fulfill({ json: { items: [{ section: 'all' }] } }));
    await phone.relaunch();
    await app.captureState('crash', 'Restart Midweek');
  },
};
