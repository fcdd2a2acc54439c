import { createLongTextPractice, LONG_NAME, LONG_TITLE } from './practices';

export const LONG_TEXT_SCENARIOS = {
  async 'long-text-home'({ app, phone }) {
    const { practitioner } = await createLongTextPractice();
    await phone.launchAs(practitioner);
    await app.captureState('clients', 'Needs attention');
    await app.tapControl(/^Pending invitations/);
    await app.captureState('invitations', 'Received');
    await app.tapControl(/^Show code/);
    await app.captureState('invitation-code', 'Invitation ready');
    await app.tapControl('Done');
    await app.tapControl('Back');
    await app.openTab('Notifications');
    await app.captureState('notifications', 'New invitation');
    await app.openTab('Settings');
    await app.captureState('settings', 'Buenos Aires');

    await app.openTab('Library');
    await app.captureState('library', 'Recently sent');
    await app.tapControl(new RegExp(`^Preview ${LONG_TITLE}`));
    await app.captureState('template-sheet', 'What your client will see');
    await app.tapControl('Retire');
    await app.captureState('retire-dialog', 'It leaves your library');
    await app.tapControl('Cancel');
    await app.tapControl('Edit');
    await app.captureState('template-editor', 'Changes apply to');
    await app.tapControl('Back');
    await app.tapControl(new RegExp(`^Preview ${LONG_TITLE}`));
    await app.tapControl('Schedule');
    await app.tapControl(LONG_NAME);
    await app.captureState('client-picker', 'Schedule for 1 client');
    await app.tapControl('Schedule for 1 client');
    await app.captureState('assign', 'Schedule activity');
  },

  async 'long-text-client'({ app, phone }) {
    const { practitioner } = await createLongTextPractice();
    await phone.launchAs(practitioner);
    await app.openClient(LONG_NAME);
    await app.captureState('overview', 'Thoughts of being');
    await app.captureState('overview-week', 'Self-conscious');
    await app.openTab('Messages');
    await app.captureState('messages', /\.pdf$/);
    await app.openTab('Activities');
    await app.captureState('activities', /^Current$/);
    await app.openTab('Files');
    await app.captureState('files', 'From Maria');
    await app.tapControl(/\.pdf, From/);
    await app.captureState('file-viewer-unreadable', 'This file can’t be shown');
    await app.tapControl('Back');

    await app.openTab('Entries');
    await app.captureState('entries', /^Entries$/);
    await app.tapControl(new RegExp(`^${LONG_TITLE}`));
    await app.captureState('entry', /^Entry$/);
    await app.tapControl('Mark as addressed');
    await app.captureState('entry-addressed', 'Reopen');
    await app.tapControl('Back');

    await app.tapControl('Client options');
    await app.captureState('client-menu', 'Export record');
    await app.tapControl('Archive client');
    await app.captureState('archive-dialog', 'Archive Maria');
  },
};
