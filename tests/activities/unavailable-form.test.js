import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { installClock } from '../support/clock';
import {
  createActivitiesEnvironment,
  openActivities,
  openClientLibrary,
  openLibraryTab,
} from '../support/environments/activities';
import { buildAssignment } from '../support/fixtures/assignments';
import { EMPTY_PAGE } from '../support/mock-api';
import { setOnline } from '../support/phone';
import { findButton } from '../support/queries';

/** Opens a form, then reconnects the socket, so that every list is fetched again after `changeServerData`. */
async function openFormAndRefetch(openForm, changeServerData) {
  const environment = createActivitiesEnvironment({ assignments: [buildAssignment()] });
  await openForm(environment);
  await findButton('Save');

  changeServerData(environment);
  await setOnline(environment.services, false);
  await setOnline(environment.services, true);
}

async function openAssign(environment) {
  await openClientLibrary(environment);
  await pressButton(/^Preview Gratitude journal/);
  await pressButton('Schedule');
}

async function openEditSchedule(environment) {
  await openActivities(environment);
  await pressButton('Options for Daily mood check-in');
  await pressButton(/^Edit/);
}

async function openTemplateEditor(environment) {
  await openLibraryTab(environment);
  await pressButton(/^Preview Evening walk/);
  await pressButton('Edit');
}

const retireTemplates = ({ api }) => api.onGet('/templates').reply(200, EMPTY_PAGE);
const archiveClients = ({ api }) => api.onGet('/clients').reply(200, EMPTY_PAGE);

function cancelAssignment({ storedAssignments }) {
  storedAssignments[0] = buildAssignment({ status: 'cancelled' });
}

installClock();

test.each([
  ['Schedule activity', 'its template is retired', openAssign, retireTemplates],
  ['Schedule activity', 'its client is archived', openAssign, archiveClients],
  ['Edit schedule', 'its assignment is cancelled', openEditSchedule, cancelAssignment],
  ['Edit activity', 'its template is retired', openTemplateEditor, retireTemplates],
])('a notice replaces "%s" when %s on another device', async (_title, _cause, openForm, changeServerData) => {
  await openFormAndRefetch(openForm, changeServerData);

  expect(await screen.findByRole('heading', { name: 'This is no longer available' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('Go back returns to the previous screen', async () => {
  await openFormAndRefetch(openEditSchedule, cancelAssignment);

  await pressButton('Go back');

  expect(await screen.findByRole('heading', { name: 'Past' })).toBeOnTheScreen();
});
