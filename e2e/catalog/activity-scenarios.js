import { LONG_TEXT, SEEDED_PRACTITIONER } from './practices';

export const ACTIVITY_SCENARIOS = {
  async library({ app, phone }) {
    await app.captureQueryStates('library', /\/templates$/, async () => {
      await phone.launchAs(SEEDED_PRACTITIONER);
      await app.openTab('Library');
    });
    await app.captureState('library', 'Recently sent');
    await app.fillSearch('Juggling');
    await app.captureState('library-no-match', 'No matching activities');

    await app.fillSearch('PHQ');
    await app.tapControl(/^Preview PHQ-9/);
    await app.captureState('template-sheet-measure', 'Scored for you');
    await app.tapControl('Close');
    await app.fillSearch('Gratitude');
    await app.tapControl(/^Preview Gratitude journal/);
    await app.captureState('template-sheet', 'What your client will see');
    await app.tapControl('Send');
    await app.tapControl('Daniel Reyes');
    await app.captureState('client-picker', 'Send to 1 client');
    await app.fillSearch('Zebedee');
    await app.captureState('client-picker-no-match', 'No matching clients');
  },

  async 'template-editor'({ app, phone, practitioner }) {
    await phone.launchAs(practitioner);
    await app.openTab('Library');
    await app.tapControl('Send Daily mood check-in');
    await app.captureState('client-picker-empty', 'Once a client has joined');
    await app.tapControl('Close');

    await app.tapControl('Create an activity');
    await app.captureState('template-editor', /^Title$/);
    await app.captureState('template-editor-details', 'Purpose (optional)');
    await app.tapControl('Save');
    await app.captureState('template-editor-invalid', 'Enter a title.');
    await app.fillField('Title', 'Evening wind-down');
    await app.fillField('Question 1', 'What did you do in the last hour before bed?');
    await app.tapControl('Add a question');
    await app.captureState('prompt-type-sheet', 'Pick one of your options');
    await app.tapControl('Close');
    await app.tapControl('Preview');
    await app.captureState('template-editor-preview', 'Keep editing');
    await app.tapControl('Keep editing');
    await app.captureSubmissionStates('template-editor', /\/templates$/, () => app.tapControl('Save'));
  },

  async activities({ app, phone }) {
    await app.captureQueryStates('activities', /\/assignments$/, async () => {
      await phone.launchAs(SEEDED_PRACTITIONER);
      await app.openClient('Maya Okafor');
      await app.openTab('Activities');
    });
    await app.captureState('activities', /^Current$/);
    await app.tapControl('Options for Daily mood check-in');
    await app.captureState('assignment-menu', 'Cancel activity');
    await app.tapControl('Cancel activity');
    await app.captureState('assignment-cancel-dialog', 'Keep it');
    await app.tapControl('Keep it');
    await app.tapControl('Options for Daily mood check-in');
    await app.tapControl(/^Edit/);
    await app.captureState('edit-assignment', 'Edit schedule');
  },

  async 'unavailable-assignment'({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await practitioner.assignTemplate(client, 'Open journal');
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.openTab('Activities');
    await app.tapControl('Options for Open journal');
    await app.tapControl(/^Edit/);
    await app.waitForText('Edit schedule');
    await client.answerSlot();
    await app.captureState('edit-assignment-unavailable', 'This is no longer available');
  },

  async assign({ app, phone, practitioner }) {
    const client = await practitioner.linkClient();
    await phone.launchAs(practitioner);
    await app.openClient(client.displayName);
    await app.openTab('Activities');
    await app.captureState('activities-empty', 'No activities yet');
    await app.tapControl('Send an activity');
    await app.captureState('library-for-client', 'Sending to Maya');
    await app.tapControl(/^Preview Daily mood check-in/);
    await app.tapControl('Schedule');
    await app.tapControl('Daily');
    await app.captureState('assign', 'Schedule activity');
    await app.tapControl('Weekly');
    await app.fillField('Note (optional)', LONG_TEXT.repeat(2));
    await app.tapControl('Save');
    await app.captureState('assign-invalid', 'characters or fewer');

    await app.fillField('Note (optional)', 'A word or two is plenty on hard days.');
    await phone.setAirplaneMode(true);
    await app.tapControl('Save');
    await app.captureState('activities-queued', 'Waiting for a connection');
    const requests = await app.holdRequests(/\/api\/assignments$/);
    requests.fail(409, 'template_retired');
    await phone.setAirplaneMode(false);
    await app.captureState('activities-failed', /^Not sent$/);
  },
};
