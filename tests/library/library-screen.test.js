import { screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl } from '../support/actions';
import { createDeferredReply } from '../support/deferred-reply';
import { createActivitiesEnvironment, openLibraryTab } from '../support/environments/activities';
import { GRATITUDE_JOURNAL } from '../support/fixtures/templates';
import { buildPage } from '../support/mock-api';

const listSendLabels = () =>
  screen.queryAllByRole('button', { name: /^Send ./ }).map((button) => button.props.accessibilityLabel);

test('a skeleton shows during the first load', async () => {
  const environment = createActivitiesEnvironment();
  environment.api.onGet('/templates').reply(createDeferredReply().handler);

  await openLibraryTab(environment);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('Retry loads the templates after a server error', async () => {
  const environment = createActivitiesEnvironment();
  environment.api.onGet('/templates').reply(500, { code: 'internal_error' });
  await openLibraryTab(environment);
  await screen.findByText('This didn’t load');
  environment.api.onGet('/templates').reply(200, buildPage([GRATITUDE_JOURNAL]));

  await pressButton('Retry');

  expect(await screen.findByText('Gratitude journal')).toBeOnTheScreen();
});

test('the category and modality chips narrow the list together', async () => {
  await openLibraryTab(createActivitiesEnvironment());
  await screen.findByText('Gratitude journal');

  await pressControl('radio', 'Other');
  await pressControl('checkbox', 'CBT');

  expect(listSendLabels()).toEqual(['Send Exposure log']);
});

test('a search without matches offers to show all activities', async () => {
  await openLibraryTab(createActivitiesEnvironment());
  await fillField('Search activities', 'astrology');

  await pressButton('Show all activities');

  expect(listSendLabels()).toHaveLength(4);
});

test('the preview shows the purpose, the prompts and the source', async () => {
  await openLibraryTab(createActivitiesEnvironment());

  await pressButton(/^Preview Gratitude journal/);

  expect(await screen.findByText('Notice what there is to be thankful for.')).toBeOnTheScreen();
  expect(screen.getByText('What are you grateful for?')).toBeOnTheScreen();
  expect(screen.getByText('Written answer · Required')).toBeOnTheScreen();
  expect(screen.getByText('Based on Emmons and McCullough (2003)')).toBeOnTheScreen();
});

test('a row warns about an activity to introduce in session, since Send skips the preview', async () => {
  await openLibraryTab(createActivitiesEnvironment());

  expect(await screen.findByText('CBT · 5 min · Introduce in session first')).toBeOnTheScreen();
});

test('the preview of a measure shows its instructions', async () => {
  await openLibraryTab(createActivitiesEnvironment());

  await pressButton(/^Preview PHQ-9/);

  expect(await screen.findByText('Over the last 2 weeks, how often have you been bothered?')).toBeOnTheScreen();
});

test('a measure cannot be copied', async () => {
  await openLibraryTab(createActivitiesEnvironment());

  await pressButton(/^Preview PHQ-9/);

  await screen.findByRole('button', { name: 'Schedule' });
  expect(screen.queryByRole('button', { name: /^Copy/ })).toBeNull();
});
