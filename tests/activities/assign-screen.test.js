import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton, pressButtonTwice, pressControl } from '../support/actions';
import { installClock } from '../support/clock';
import { createActivitiesEnvironment, openClientLibrary, openLibraryTab } from '../support/environments/activities';
import { getRequestBodies } from '../support/mock-api';
import { navigateToClientTab } from '../support/navigation';
import { flushStorage } from '../support/phone';

installClock();

async function scheduleTemplate(title = 'Gratitude journal') {
  await pressButton(new RegExp(`^Preview ${title}`));
  await pressButton('Schedule');
}

async function openAssign(environment, title) {
  const app = await openClientLibrary(environment);
  await scheduleTemplate(title);
  await screen.findByText('For Maya Okafor');

  return app;
}

test('Save sends the schedule and returns to Activities', async () => {
  const environment = createActivitiesEnvironment();
  await openAssign(environment);

  await pressControl('radio', 'Weekly');
  await pressControl('radio', '3 weeks');
  await pickDateTime(/^Time of day/, new Date(2027, 0, 13, 7, 30));
  await pickDateTime(/^Starts/, new Date(2027, 0, 18));
  await pickDateTime(/^Ends/, new Date(2027, 2, 1));
  await fillField('Note (optional)', ' A word is plenty. ');
  await pressButton('Save');

  expect(await screen.findByLabelText(/^Gratitude journal, Active, Every 3 weeks at 7:30 AM/)).toBeOnTheScreen();
  expect(getRequestBodies(environment.api, 'post', '/assignments')).toEqual([
    {
      linkId: 'link-maya',
      templateId: 'template-gratitude',
      recurrence: 'weekly',
      intervalWeeks: 3,
      timeOfDay: '07:30',
      startDate: '2027-01-18',
      endDate: '2027-03-01',
      note: 'A word is plenty.',
    },
  ]);
});

test('Save tapped twice creates one assignment', async () => {
  const environment = createActivitiesEnvironment();
  await openAssign(environment);

  await pressButtonTwice('Save');

  await screen.findAllByLabelText(/^Gratitude journal, Active/);
  expect(screen.getAllByLabelText(/^Gratitude journal, /)).toHaveLength(1);
});

test('the time of day names the client’s time zone', async () => {
  await openAssign(createActivitiesEnvironment());

  expect(screen.getByText('In Maya’s time zone, Chicago')).toBeOnTheScreen();
});

test('the summary follows the form', async () => {
  await openAssign(createActivitiesEnvironment());

  await pressControl('radio', 'Once');
  await pressButton('Clear Time of day');

  expect(screen.getByText('Once, today')).toBeOnTheScreen();
});

test('a measure defaults to every two weeks', async () => {
  await openAssign(createActivitiesEnvironment(), 'PHQ-9');

  expect(screen.getByText('Every 2 weeks on Wednesday at 8:00 PM, starting today')).toBeOnTheScreen();
});

test('a measure offers no daily recurrence', async () => {
  await openAssign(createActivitiesEnvironment(), 'PHQ-9');

  expect(screen.queryByRole('radio', { name: 'Daily' })).toBeNull();
});

test('a start date moved past the end date is reported on Save', async () => {
  await openAssign(createActivitiesEnvironment());
  await pickDateTime(/^Ends/, new Date(2027, 0, 15));
  await pickDateTime(/^Starts/, new Date(2027, 0, 18));

  await pressButton('Save');

  expect(await screen.findByText('Choose the start date or a later one.')).toBeOnTheScreen();
});

test('several clients each start on today in their own time zone', async () => {
  const environment = createActivitiesEnvironment();
  await openLibraryTab(environment);
  await scheduleTemplate();
  await pressControl('checkbox', 'Maya Okafor');
  await pressControl('checkbox', 'René Sato');
  await pressButton('Schedule for 2 clients');

  await pressButton('Save');

  await waitFor(() =>
    expect(getRequestBodies(environment.api, 'post', '/assignments')).toMatchObject([
      { linkId: 'link-maya', startDate: '2027-01-13' },
      { linkId: 'link-rene', startDate: '2027-01-14' },
    ]),
  );
});

test('scheduling for one client from the Library tab opens that client’s Activities', async () => {
  await openLibraryTab(createActivitiesEnvironment());
  await scheduleTemplate();
  await pressControl('checkbox', 'Maya Okafor');
  await pressButton('Schedule for 1 client');

  await pressButton('Save');

  expect(await screen.findByLabelText(/^Gratitude journal, Active, Daily/)).toBeOnTheScreen();
});

test('the note survives a relaunch', async () => {
  const environment = createActivitiesEnvironment();
  const { relaunch } = await openAssign(environment);
  await fillField('Note (optional)', 'A word is plenty.');
  await flushStorage(environment.services);

  await relaunch();
  await navigateToClientTab('Activities');
  await pressButton('Send an activity');
  await scheduleTemplate();

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('A word is plenty.');
});

test('a discarded note does not return', async () => {
  await openAssign(createActivitiesEnvironment());
  await fillField('Note (optional)', 'A word is plenty.');

  await pressButton('Back');
  await pressButton('Discard');
  await scheduleTemplate();

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('');
});
