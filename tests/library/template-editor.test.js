import { screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton, pressButtonTwice, pressControl, pressTab } from '../support/actions';
import { createActivitiesEnvironment, openLibraryTab } from '../support/environments/activities';
import { GRATITUDE_JOURNAL, OWN_TEMPLATE } from '../support/fixtures/templates';
import { buildPage, getRequestBodies } from '../support/mock-api';
import { flushStorage, setOnline } from '../support/phone';
import { renderApp } from '../support/render-app';

const OWN_TEMPLATE_URL = '/templates/template-own';

function createEditorEnvironment() {
  const environment = createActivitiesEnvironment();
  environment.api.onPost('/templates').reply(201, OWN_TEMPLATE);
  environment.api.onPut(OWN_TEMPLATE_URL).reply(200, OWN_TEMPLATE);

  return environment;
}

async function openBlankEditor(environment) {
  const app = await openLibraryTab(environment);
  await pressButton('Create an activity');

  return app;
}

async function fillRequiredFields() {
  await fillField('Title', 'Evening walk');
  await fillField('Question 1', 'What did you notice?');
}

async function navigateToOwnTemplateEditor() {
  await pressTab('Library');
  await pressButton(/^Preview Evening walk/);
  await pressButton('Edit');
}

async function editOwnTemplate(environment) {
  const app = await renderApp(environment);
  await navigateToOwnTemplateEditor();

  return app;
}

async function saveTemplate() {
  await pressButton('Save');
  await screen.findByText('Evening walk saved to your library');
}

test('a new prompt is saved with its options, before the closing help request', async () => {
  const environment = createEditorEnvironment();
  await openBlankEditor(environment);
  await fillRequiredFields();

  await pressButton('Add a question');
  await pressButton(/^Multiple choice/);
  await fillField('Question 2', 'Did you go alone?');
  await fillField('Options for question 2', 'Yes\nNo');
  await pressControl('switch', 'Question 2 is required');
  await saveTemplate();

  expect(getRequestBodies(environment.api, 'post', '/templates')).toMatchObject([
    {
      title: 'Evening walk',
      prompts: [
        { type: 'text', label: 'What did you notice?', required: false, options: null },
        { type: 'choice', label: 'Did you go alone?', required: true, options: ['Yes', 'No'] },
        { type: 'need_help', required: false, options: null },
      ],
    },
  ]);
});

test('Save tapped twice creates one template', async () => {
  const environment = createEditorEnvironment();
  await openBlankEditor(environment);
  await fillRequiredFields();

  await pressButtonTwice('Save');

  await screen.findByText('Evening walk saved to your library');
  expect(getRequestBodies(environment.api, 'post', '/templates')).toHaveLength(1);
});

test('a missing title and question are reported under their fields', async () => {
  await openBlankEditor(createEditorEnvironment());

  await pressButton('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter the question.')).toBeOnTheScreen();
});

test('saving offline says that it needs a connection and keeps the input', async () => {
  const environment = createEditorEnvironment();
  await openBlankEditor(environment);
  await fillRequiredFields();
  await setOnline(environment.services, false);

  await pressButton('Save');

  expect(await screen.findByText('This needs a connection. Check yours and try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening walk');
});

test('Preview shows the unsaved prompts', async () => {
  await openBlankEditor(createEditorEnvironment());
  await fillRequiredFields();

  await pressButton('Preview');

  expect(await screen.findByText('What did you notice?')).toBeOnTheScreen();
});

test('a draft with an added prompt survives a relaunch', async () => {
  const environment = createEditorEnvironment();
  const { relaunch } = await openBlankEditor(environment);
  await fillRequiredFields();
  await pressButton('Add a question');
  await pressButton(/^Mood rating/);
  await flushStorage(environment.services);

  await relaunch();
  await pressTab('Library');
  await pressButton('Create an activity');

  expect(await screen.findByLabelText('Question 1')).toHaveDisplayValue('What did you notice?');
  expect(screen.getByLabelText('Question 2')).toHaveDisplayValue(/^How is your mood right now/);
});

test('leaving a changed editor asks first', async () => {
  await openBlankEditor(createEditorEnvironment());
  await fillField('Title', 'Evening walk');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a copy of a built-in template is created with its prompts', async () => {
  const environment = createEditorEnvironment();
  await openLibraryTab(environment);
  await pressButton(/^Preview Gratitude journal/);

  await pressButton('Copy and make it your own');
  await saveTemplate();

  expect(getRequestBodies(environment.api, 'post', '/templates')).toMatchObject([
    { title: 'Gratitude journal (my version)', category: 'gratitude', prompts: GRATITUDE_JOURNAL.prompts },
  ]);
});

test('reordered prompts are saved as a new version', async () => {
  const environment = createEditorEnvironment();
  await editOwnTemplate(environment);

  await pressButton('Move question 2 up');
  await saveTemplate();

  expect(getRequestBodies(environment.api, 'put', OWN_TEMPLATE_URL)).toMatchObject([
    { prompts: [{ key: 'mood' }, { key: 'grateful_for' }] },
  ]);
});

test('an edit restored from a draft is saved as a new version', async () => {
  const environment = createEditorEnvironment();
  const { relaunch } = await editOwnTemplate(environment);
  await fillField('Question 1', 'What did you hear?');
  await flushStorage(environment.services);
  await relaunch();
  await navigateToOwnTemplateEditor();

  await saveTemplate();

  expect(getRequestBodies(environment.api, 'put', OWN_TEMPLATE_URL)).toMatchObject([
    { prompts: [{ label: 'What did you hear?' }, { key: 'mood' }] },
  ]);
});

test('a prompt is removed after confirmation', async () => {
  const environment = createEditorEnvironment();
  await editOwnTemplate(environment);

  await pressButton('Remove question 1');
  await pressButton('Remove');
  await saveTemplate();

  expect(getRequestBodies(environment.api, 'put', OWN_TEMPLATE_URL)).toMatchObject([{ prompts: [{ key: 'mood' }] }]);
});

test('saving an unchanged template stores no version', async () => {
  const environment = createEditorEnvironment();
  await editOwnTemplate(environment);

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Create an activity' });
  expect(getRequestBodies(environment.api, 'put', OWN_TEMPLATE_URL)).toEqual([]);
});

test('a retired template leaves the Library', async () => {
  const environment = createEditorEnvironment();
  environment.api.onDelete(OWN_TEMPLATE_URL).reply(204);
  await openLibraryTab(environment);
  await pressButton(/^Preview Evening walk/);
  environment.api.onGet('/templates').reply(200, buildPage([GRATITUDE_JOURNAL]));

  await pressButton('Retire');
  await pressButton('Retire activity');

  await screen.findByText('Evening walk retired');
  await waitFor(() => expect(screen.queryByText('Evening walk')).toBeNull());
});
