import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressTab } from '../support/actions';
import { createClientEnvironment, openOverview } from '../support/environments/client';
import { LINK_PATH } from '../support/fixtures/clients';
import { buildResponse } from '../support/fixtures/responses';
import { buildPage, getRequestBodies } from '../support/mock-api';
import { setAppState } from '../support/phone';
import { findButton } from '../support/queries';

const RESPONSE_PATH = '/responses/response-1';
const SEEN_PATH = `${RESPONSE_PATH}/seen`;
const MOOD_PROMPT = { key: 'mood', type: 'mood_scale', label: 'How is your mood?' };
const TEXT_PROMPT = { key: 'reflection', type: 'text', label: 'What shaped it?' };

async function openEntries(responses) {
  const environment = createClientEnvironment();
  environment.api.onGet(`${LINK_PATH}/responses`).reply(200, buildPage(responses));
  environment.api.onGet(RESPONSE_PATH).reply(200, responses[0]);
  environment.api.onPost(SEEN_PATH).reply(204);
  await openOverview(environment);
  await pressTab(/^Entries/);
  return environment;
}

async function openEntry(fields) {
  const response = buildResponse(fields);
  const environment = await openEntries([response]);
  await pressButton(new RegExp(`^${response.title}`));
  await findButton('Send activity');
  return environment;
}

test('without entries, the tab offers to send an activity', async () => {
  await openEntries([]);

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});

test('a row reads as one sentence that marks it as new', async () => {
  await openEntries([
    buildResponse({
      seenByPractitioner: false,
      hasOpenHelpRequest: true,
      moodValue: 4,
      emotions: ['Anxious', 'Tired'],
      excerpt: 'A long day.',
    }),
  ]);

  expect(await findButton(/^Daily mood check-in/)).toHaveAccessibleName(
    'Daily mood check-in, New, Needs help, Mood 4, 9:12 PM, Anxious, Tired, A long day.',
  );
});

test('the detail shows the mood under its prompt', async () => {
  await openEntry({ prompts: [MOOD_PROMPT], moodValue: 4 });

  expect(screen.getByRole('img', { name: 'How is your mood? 4 out of 10' })).toBeOnTheScreen();
});

test('a skipped prompt is shown as not answered', async () => {
  await openEntry({ prompts: [TEXT_PROMPT] });

  expect(screen.getByText('Not answered')).toBeOnTheScreen();
});

test('a measure shows its total, its band and the points of each answer', async () => {
  await openEntry({
    title: 'GAD-7',
    score: { total: 10, maximum: 21, severityBand: 'moderate' },
    prompts: [{ key: 'item_1', type: 'choice', label: 'Feeling nervous', options: ['Not at all', 'Several days'] }],
    answers: { item_1: 'Several days' },
  });

  expect(screen.getByRole('img', { name: 'Total score 10 out of 21, Moderate' })).toBeOnTheScreen();
  expect(screen.getByText('Several days (1)')).toBeOnTheScreen();
});

test('an entry that was answered late names its date', async () => {
  await openEntry({ entryDate: '2027-01-05' });

  expect(screen.getByText(/^Entry for Jan 5/)).toBeOnTheScreen();
});

test('opening an entry removes its mark from the list', async () => {
  const { api } = await openEntry({ seenByPractitioner: false });
  await waitFor(() => expect(getRequestBodies(api, 'post', SEEN_PATH)).toHaveLength(1));

  await pressButton('Back');

  expect(await findButton('Daily mood check-in, 9:12 PM')).toBeOnTheScreen();
});

test('an entry that is replaced in the background is marked seen only on return', async () => {
  const { api, services, socketServer } = await openEntry({ prompts: [TEXT_PROMPT] });
  const replacement = { prompts: [TEXT_PROMPT], answers: { reflection: 'Revised.' }, seenByPractitioner: false };
  api.onGet(RESPONSE_PATH).reply(200, buildResponse(replacement));
  await setAppState(services, 'inactive');
  await act(async () =>
    socketServer.emit('notification:new', { kind: 'completion', refId: 'response-1', linkId: 'link-1' }),
  );
  await screen.findByText('Revised.', { includeHiddenElements: true });
  expect(getRequestBodies(api, 'post', SEEN_PATH)).toHaveLength(0);

  await setAppState(services, 'active');

  await waitFor(() => expect(getRequestBodies(api, 'post', SEEN_PATH)).toHaveLength(1));
});

test('Reply opens the composer with the entry quoted', async () => {
  await openEntry({ excerpt: 'A long day.' });

  await pressButton('Reply');

  expect(await findButton(/^Open entry: Daily mood check-in · Jan 7.* A long day\.$/)).toBeOnTheScreen();
});
