import { createPdf } from '../support/files';
import { getDate } from '../support/time';
import { LONG_TEXT, SEEDED_PRACTITIONER } from './practices';

async function openSeededClient({ app, phone }) {
  await phone.launchAs(SEEDED_PRACTITIONER);
  await app.openClient('Maya Okafor');
}

export const RECORD_SCENARIOS = {
  async overview({ app, phone }) {
    await app.captureQueryStates('overview', /\/overview$/, () => openSeededClient({ app, phone }));
    await app.captureState('overview', 'Every week');
    await app.captureState('overview-emotions', /^Emotions$/);
    await app.captureState('overview-measure', 'Mod. severe');

    await app.tapControl(/^Next session/);
    await app.captureState('session-sheet', /^Date$/);
    await app.tapControl('Skip this session');
    await app.captureState('session-skip-dialog', 'Skip this session?');
    await app.tapControl('Cancel');
    await app.tapControl('Close');

    await app.captureQueryStates('mood-history', /\/mood$/, () => app.tapControl('See history'));
    await app.captureState('mood-history', 'Days rated');
  },

  async entries({ app, phone }) {
    await app.captureQueryStates('entries', /\/responses$/, async () => {
      await openSeededClient({ app, phone });
      await app.openTab('Entries');
    });
    await app.captureState('entries', /^Yesterday$/);
    await app.captureQueryStates('entry', /\/responses\/[^/]+$/, () => app.tapControl(/^Daily mood.*Needs help/));
    await app.captureState('entry', /^Entry$/);
    await app.tapControl('Back');
    await app.tapControl(/^PHQ-9/);
    await app.captureState('entry-measure', 'Total score');
  },

  async messages({ app, phone }) {
    await app.captureQueryStates('messages', /\/messages$/, async () => {
      await openSeededClient({ app, phone });
      await app.openTab('Messages');
    });
    await app.captureState('messages', 'Could we start with those today?');
    await app.openTab('Overview');
    await app.tapControl('Reply');
    await app.fillField('Message', 'Of course. We’ll start there.');
    await app.captureState('messages-reply', 'Could we start with those today?');
  },

  async 'unsent-messages'({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.openTab('Messages');
    await app.captureState('messages-empty', 'No messages yet');
    await app.tapControl('Attach a file');
    await phone.pickFile(createPdf('Sleep diary.pdf'), () => app.tapControl('Choose a PDF'));
    await app.captureState('messages-attachment', 'Shared in Files');
    await app.tapControl('Remove Sleep diary.pdf');
    await app.fillField('Message', LONG_TEXT.repeat(12));
    await app.captureState('messages-invalid', 'A message can have up to');

    await phone.setAirplaneMode(true);
    await app.fillField('Message', 'Of course. See you at 2.');
    await app.tapControl('Send message');
    await app.captureState('messages-queued', 'Queued');
    await practitioner.http.patch(`/links/${client.linkId}`, { messagingEnabled: false });
    await phone.setAirplaneMode(false);
    await app.waitForText('Not sent');
    await app.captureState('messages-failed', 'Messaging is off for Maya');
  },

  async files({ app, phone }) {
    await app.captureQueryStates('files', /\/links\/.+\/files$/, async () => {
      await openSeededClient({ app, phone });
      await app.openTab('Files');
    });
    await app.captureState('files', 'From you');
    await app.tapControl(/^Delete /);
    await app.captureState('files-delete-dialog', 'Delete this file?');
    await app.tapControl('Cancel');

    await app.captureQueryStates('file-viewer', /\/api\/files\//, () => app.tapControl(/\.(png|jpg), From/));
    await app.captureState('file-viewer-image', /\.(png|jpg)$/);
    await app.tapControl('Back');
    await app.tapControl(/\.pdf, From/);
    await app.waitForImage('Page 1');
    await app.captureState('file-viewer-pdf', /\.pdf$/);
  },

  async 'new-client'({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.captureState('overview-empty', 'Not scheduled');
    await app.tapControl(/^Next session/);
    await app.tapControl('Save');
    await app.captureState('session-sheet-invalid', 'Choose a time.');
    await app.tapControl(/^Date/);
    await phone.pickDate(getDate(2));
    await app.tapControl(/^Time/);
    await phone.pickTime('14:00');
    await app.captureSubmissionStates('session-sheet', /\/links\/[^/]+$/, () => app.tapControl('Save'));
    await app.tapControl('Close');
    await app.tapControl('Discard');
    await app.tapControl('See history');
    await app.captureState('mood-history-empty', 'No mood ratings');
    await app.tapControl('Back');
    await app.openTab('Entries');
    await app.captureState('entries-empty', 'No entries yet');
  },

  async uploads({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.openTab('Files');
    await app.captureState('files-empty', 'No files yet');
    await app.tapControl('Share a file');
    await app.captureState('attachment-sheet', 'Choose a PDF');
    await app.captureSubmissionStates('upload', /\/files$/, () =>
      phone.pickFile(createPdf('Sleep diary.pdf'), () => app.tapControl('Choose a PDF')),
    );
    await app.tapControl('Dismiss');
    await phone.setAirplaneMode(true);
    await app.tapControl('Share a file');
    await app.captureState('attachment-offline-dialog', 'Sharing a file needs a connection');
  },
};
