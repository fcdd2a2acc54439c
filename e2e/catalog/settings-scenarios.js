import { PASSWORD } from '../support/accounts';
import { LONG_TEXT, SEEDED_PRACTITIONER } from './practices';

export const SETTINGS_SCENARIOS = {
  async notifications({ app, phone }) {
    await app.captureQueryStates('notifications', /\/notifications$/, async () => {
      await phone.launchAs(SEEDED_PRACTITIONER);
      await app.openTab('Notifications');
    });
    await app.captureState('notifications', /^Notifications$/);
  },

  async settings({ app, phone }) {
    await phone.launchAs(SEEDED_PRACTITIONER);
    await app.openTab('Settings');
    await app.captureState('settings', 'Messages and alerts');
    await app.captureState('settings-security', 'Change password');
    await app.tapControl(/^Auto-lock/);
    await app.captureState('auto-lock-sheet', 'Midweek locks after');
    await app.tapControl('Close');
    await app.tapControl('Sign out');
    await app.captureState('sign-out-dialog', 'Sign out of Midweek?');
    await app.tapControl('Cancel');

    await app.captureQueryStates('archived-clients', /\/archived$/, () => app.tapControl('Archived clients'));
    await app.captureState('archived-clients', 'Restoring brings back');
    await app.tapControl('Back');
    await app.captureQueryStates('access-log', /\/access-log$/, () => app.tapControl('Access log'));
    await app.captureState('access-log', /^Access log$/);
  },

  async profile({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    await phone.setNotificationPermission('denied');
    await phone.relaunch();
    await app.openTab('Notifications');
    await app.captureState('notifications-empty', 'You’re all caught up');
    await app.openTab('Settings');
    await app.captureState('settings-alerts-off', 'Alerts are off on this phone');
    await app.tapControl('Archived clients');
    await app.captureState('archived-clients-empty', 'No archived clients');
    await app.tapControl('Back');

    await app.tapControl(/^Availability note/);
    await app.captureState('availability-note', 'Let clients know');
    await app.fillField('Your note (optional)', LONG_TEXT.repeat(2));
    await app.tapControl('Save');
    await app.captureState('availability-note-invalid', 'characters or fewer');
    await app.tapControl('Back');
    await app.tapControl('Discard');

    await app.tapControl(/^Elena Hart/);
    await app.captureState('profile', 'Your name');
    await app.captureSubmissionStates('profile', /\/me$/, () => app.tapControl('Save'));
  },

  async security({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    await app.openTab('Settings');
    await app.captureQueryStates('devices', /\/auth\/sessions$/, () => app.tapControl('Signed-in devices'));
    await app.captureState('devices', 'This phone');
    await app.tapControl(/^Sign out /);
    await app.captureState('devices-sign-out-dialog', 'It loses access');
    await app.tapControl('Cancel');
    await app.tapControl('Back');

    await app.tapControl('Change password');
    await app.captureState('change-password', 'Current password');
    await app.tapControl('Save new password');
    await app.captureState('change-password-invalid', 'Enter your password.');
    await app.tapControl('Back');
    await app.tapControl(/^Recovery codes/);
    await app.captureState('new-recovery-codes', 'Get new codes');
    await app.tapControl('Back');

    await app.tapControl('Authenticator app');
    await app.captureState('replace-authenticator', 'Moving to a new app');
    await app.tapControl('Replace authenticator');
    await app.fillField('Password', PASSWORD);
    await app.tapControl('Continue');
    await app.captureState('replace-authenticator-enrollment', 'Set up your authenticator');
  },
};
