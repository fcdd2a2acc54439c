import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pickDateTime, pressButton } from '../support/actions';
import { installClock } from '../support/clock';
import { createDeferredReply } from '../support/deferred-reply';
import { createActivitiesEnvironment, openActivities, openClientLibrary } from '../support/environments/activities';
import { buildAssignment } from '../support/fixtures/assignments';
import { buildPage, getRequestBodies } from '../support/mock-api';
import { setOnline } from '../support/phone';

const LIST_URL = '/links/link-maya/assignments';
const ASSIGNMENT_URL = '/assignments/assignment-1';

installClock();

async function openMenu(overrides) {
  const environment = createActivitiesEnvironment({ assignments: [buildAssignment(overrides)] });
  await openActivities(environment);
  await pressButton('Options for Daily mood check-in');

  return environment;
}

describe('the list', () => {
  test('a client without assignments has an empty state', async () => {
    await openActivities(createActivitiesEnvironment());

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  });

  test('the slot strip reads as a summary of its slots', async () => {
    await openActivities(createActivitiesEnvironment({ assignments: [buildAssignment()] }));

    expect(
      await screen.findByRole('img', { name: 'Mon, Jan 11: done. Yesterday: missed. Today: still open' }),
    ).toBeOnTheScreen();
  });

  test('a past assignment has no menu', async () => {
    await openActivities(createActivitiesEnvironment({ assignments: [buildAssignment({ status: 'completed' })] }));

    await screen.findByText('Completed');
    expect(screen.queryByRole('button', { name: /^Options for Daily/ })).toBeNull();
  });

  test('reaching the end loads the next page', async () => {
    const environment = createActivitiesEnvironment();
    const olderAssignment = buildAssignment({ id: 'assignment-2', title: 'Values check', status: 'completed' });
    environment.api
      .onGet(LIST_URL)
      .reply(({ params }) => [
        200,
        params.cursor ? buildPage([olderAssignment]) : { items: [buildAssignment()], nextCursor: '2' },
      ]);
    await openActivities(environment);

    await fireEvent(await screen.findByText('Daily mood check-in'), 'endReached');

    expect(await screen.findByText('Values check')).toBeOnTheScreen();
  });
});

describe('status changes', () => {
  test('Pause marks the assignment as paused', async () => {
    await openMenu();

    await pressButton(/^Pause/);

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
    expect(await screen.findByText('Daily mood check-in paused for Maya')).toBeOnTheScreen();
  });

  test('Resume makes a paused assignment active', async () => {
    await openMenu({ status: 'paused', pausedSince: '2027-01-12' });

    await pressButton(/^Resume/);

    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('a confirmed cancellation moves the assignment to Past', async () => {
    await openMenu();
    await pressButton('Cancel activity');
    await screen.findByText('Cancel “Daily mood check-in”?');

    await pressButton('Cancel activity');

    expect(await screen.findByRole('heading', { name: 'Past' })).toBeOnTheScreen();
  });

  test('a declined cancellation sends nothing', async () => {
    const environment = await openMenu();
    await pressButton('Cancel activity');

    await pressButton('Keep it');

    await screen.findByText('Active');
    expect(getRequestBodies(environment.api, 'patch', ASSIGNMENT_URL)).toEqual([]);
  });

  test('pausing offline says that it needs a connection', async () => {
    const environment = await openMenu();
    await setOnline(environment.services, false);

    await pressButton(/^Pause/);

    expect(await screen.findByText('This needs a connection. Check yours and try again.')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('Save sends the time, end date and note', async () => {
    const environment = await openMenu();
    await pressButton(/^Edit/);

    await pickDateTime(/^Time of day/, new Date(2027, 0, 13, 9, 0));
    await pickDateTime(/^Ends/, new Date(2027, 0, 31));
    await fillField('Note (optional)', 'Mornings suit you better.');
    await pressButton('Save');

    await screen.findByText('Daily mood check-in updated for Maya');
    expect(getRequestBodies(environment.api, 'patch', ASSIGNMENT_URL)).toEqual([
      { timeOfDay: '09:00', endDate: '2027-01-31', note: 'Mornings suit you better.' },
    ]);
  });

  test('a failed save shows the error and keeps the input', async () => {
    const environment = await openMenu();
    await pressButton(/^Edit/);
    await fillField('Note (optional)', 'Mornings suit you better.');
    await setOnline(environment.services, false);

    await pressButton('Save');

    expect(await screen.findByText('This needs a connection. Check yours and try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Mornings suit you better.');
  });
});

describe('unsent assignments', () => {
  async function sendRefusedAssignment() {
    const environment = createActivitiesEnvironment();
    environment.api.onPost('/assignments').reply(409, { code: 'template_retired' });
    await openClientLibrary(environment);
    await pressButton('Send Gratitude journal');
    await screen.findByLabelText('Gratitude journal, Not sent, Once');

    return environment;
  }

  test('an assignment shows as sending until the server replies', async () => {
    const environment = createActivitiesEnvironment();
    environment.api.onPost('/assignments').reply(createDeferredReply().handler);
    await openClientLibrary(environment);

    await pressButton('Send Gratitude journal');

    expect(await screen.findByLabelText('Gratitude journal, Sending, Once')).toBeOnTheScreen();
  });

  test('a refused assignment shows the reason', async () => {
    await sendRefusedAssignment();

    expect(screen.getByText('This activity has been retired.')).toBeOnTheScreen();
  });

  test('Retry sends a failed assignment again', async () => {
    const environment = await sendRefusedAssignment();
    const storedAssignment = buildAssignment({ title: 'Gratitude journal' });
    environment.api.onPost('/assignments').reply(201, storedAssignment);
    environment.api.onGet(LIST_URL).reply(200, buildPage([storedAssignment]));

    await pressButton('Retry');

    expect(await screen.findByLabelText(/^Gratitude journal, Active/)).toBeOnTheScreen();
  });

  test('Delete removes a failed assignment after confirmation', async () => {
    await sendRefusedAssignment();
    await pressButton('Delete');
    await screen.findByText('Delete “Gratitude journal”?');

    await pressButton('Delete');

    expect(await screen.findByText('No activities yet')).toBeOnTheScreen();
  });

  test('a list that failed to load still shows its error beside a queued assignment', async () => {
    const environment = createActivitiesEnvironment();
    environment.api.onGet(LIST_URL).reply(500, { code: 'internal_error' });
    environment.api.onPost('/assignments').reply(createDeferredReply().handler);
    await openClientLibrary(environment);

    await pressButton('Send Gratitude journal');

    await screen.findByLabelText('Gratitude journal, Sending, Once');
    expect(screen.getByText('Something went wrong on our side. Please try again.')).toBeOnTheScreen();
  });
});
