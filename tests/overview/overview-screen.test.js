import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createClientEnvironment, openClient, openOverview } from '../support/environments/client';
import { LINK_PATH } from '../support/fixtures/clients';
import { buildDailyMoods, buildOverview } from '../support/fixtures/overview';
import { buildHelpRequest, buildResponse } from '../support/fixtures/responses';
import { getRequestBodies } from '../support/mock-api';
import { setOnline } from '../support/phone';
import { findButton } from '../support/queries';

const OVERVIEW_PATH = `${LINK_PATH}/overview`;

async function openOverviewWith(overview, link) {
  const environment = createClientEnvironment({ overview, link });
  await openOverview(environment);
  return environment;
}

const getImage = (name) => screen.getByRole('img', { name });

test('a failed load can be retried', async () => {
  const environment = createClientEnvironment();
  environment.api.onGet(OVERVIEW_PATH).timeout();
  await openClient(environment);
  const retryButton = await findButton('Retry');
  environment.api.onGet(OVERVIEW_PATH).reply(200, buildOverview());

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Jan 4 – 10')).toBeOnTheScreen();
});

test('a week without data shows no figure', async () => {
  await openOverviewWith();

  expect(getImage('Average mood, No ratings')).toBeOnTheScreen();
  expect(getImage('Completion, Nothing due')).toBeOnTheScreen();
});

test('the average mood is compared with the week before', async () => {
  await openOverviewWith({ averageMood: 6.4, previousAverageMood: 5.5 });

  expect(getImage('Average mood, 6.4 out of 10, up 0.9 from the week before')).toBeOnTheScreen();
});

test('a completion of 0% is a figure, with its open slots', async () => {
  await openOverviewWith({ completionPercent: 0, previousCompletionPercent: 50, dueSlotCount: 3, openSlotCount: 1 });

  expect(getImage('Completion, 0%, 0 of 3 done, 1 still open, Down from 50%')).toBeOnTheScreen();
});

test('the mood chart reads every day', async () => {
  await openOverviewWith({ dailyMoods: buildDailyMoods([7, 5, null, 4.5, null, 8, 8]) });

  expect(getImage(/^Mood out of 10/)).toHaveAccessibleName(
    'Mood out of 10: Monday 7, Tuesday 5, Wednesday not rated, Thursday 4.5, Friday not rated, Saturday 8, Sunday 8',
  );
});

test('emotions beyond the sixth appear on request', async () => {
  const names = ['Anxious', 'Calm', 'Happy', 'Hurt', 'Numb', 'Sad', 'Tired'];
  await openOverviewWith({ emotions: names.map((name) => ({ name, count: 1 })) });
  expect(screen.queryByText('Tired')).toBeNull();

  await pressButton('Show all 7');

  expect(screen.getByText('Tired')).toBeOnTheScreen();
});

test('a measure shows its latest band and a reliable change', async () => {
  const points = [
    { responseId: 'response-1', date: '2026-11-01', total: 17, severityBand: 'moderately_severe' },
    { responseId: 'response-2', date: '2027-01-10', total: 8, severityBand: 'mild' },
  ];

  await openOverviewWith({
    measures: [
      { measure: 'phq9', title: 'PHQ-9', maximum: 27, bands: [], points, change: -9, reliableChange: 'improvement' },
    ],
  });

  expect(await findButton(/^PHQ-9: 8, mild Down 9 since Nov 1.* Reliable improvement$/)).toBeOnTheScreen();
});

test('the entries of the session’s day appear under Today', async () => {
  await openOverviewWith({ todayResponses: [buildResponse({ moodValue: 4 })] });

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  expect(await findButton(/^Daily mood check-in, Mood 4/)).toBeOnTheScreen();
});

test('paging loads the previous week', async () => {
  const { api } = await openOverviewWith({ averageMood: 6.4 });
  api
    .onGet(OVERVIEW_PATH)
    .reply(({ params }) => [200, buildOverview({ averageMood: params.endDate === '2027-01-03' ? 5.5 : null })]);

  await pressButton('Previous week');

  expect(await screen.findByRole('img', { name: 'Average mood, 5.5 out of 10' })).toBeOnTheScreen();
  expect(screen.getByText('Dec 28 – Jan 3')).toBeOnTheScreen();
});

test('offline, a week that is not cached keeps the open help requests on screen', async () => {
  const { services } = await openOverviewWith({ helpRequests: [buildHelpRequest()] });
  await setOnline(services, false);

  await pressButton('Previous week');

  expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('“Can we practice what to say?”')).toBeOnTheScreen();
});

test('an item 9 request is labelled as such and quotes the answer', async () => {
  await openOverviewWith({ helpRequests: [buildHelpRequest({ kind: 'self_harm_item', text: 'Several days' })] });

  expect(await findButton(/PHQ-9 item 9.*“Several days”$/)).toBeOnTheScreen();
});

test('Undo reopens a request that was marked as addressed', async () => {
  const { api } = await openOverviewWith({ helpRequests: [buildHelpRequest()] });
  api.onPatch('/help-requests/request-1').reply(200);
  api.onGet(OVERVIEW_PATH).reply(200, buildOverview());
  await pressButton('Mark as addressed');

  await pressButton('Undo');

  await waitFor(() =>
    expect(getRequestBodies(api, 'patch', '/help-requests/request-1')).toEqual([
      { addressed: true },
      { addressed: false },
    ]),
  );
});

test('a session needs a date and a time', async () => {
  await openOverviewWith();
  await pressButton(/^Next session/);

  await pressButton('Save');

  expect(await screen.findByText('Choose a date.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
});

test('a session is cleared after confirmation', async () => {
  await openOverviewWith({}, { nextSessionAt: '2030-01-07T19:00:00Z' });
  await pressButton(/^Next session/);
  await pressButton('Clear session');

  await fireEvent.press(screen.getAllByRole('button', { name: 'Clear session' }).at(-1));

  expect(await findButton('Next session, Not scheduled, Set')).toBeOnTheScreen();
});

test('the mood history reads as a summary of the chosen period', async () => {
  const { api } = await openOverviewWith();
  api.onGet(`${LINK_PATH}/mood`).reply(({ params }) => {
    const dailyMoods = buildDailyMoods([5, 2, 9, ...Array(params.dayCount - 4).fill(null), 6]);
    return [200, { startDate: dailyMoods[0].date, endDate: dailyMoods.at(-1).date, averageMood: 5.5, dailyMoods }];
  });
  await pressButton('See history');

  await fireEvent.press(screen.getByRole('radio', { name: '90 days' }));

  expect(
    await screen.findByRole('img', { name: 'Mood out of 10 over 90 days: first 5, latest 6, lowest 2, highest 9' }),
  ).toBeOnTheScreen();
});
