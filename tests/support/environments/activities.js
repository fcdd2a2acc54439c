import { screen } from '@testing-library/react-native';

import { pressButton, pressTab } from '../actions';
import { buildAssignment, MAYA, RENE } from '../fixtures/assignments';
import { buildLink } from '../fixtures/clients';
import { EXPOSURE_LOG, GRATITUDE_JOURNAL, OWN_TEMPLATE, PHQ_9 } from '../fixtures/templates';
import { buildPage } from '../mock-api';
import { navigateToClientTab } from '../navigation';
import { renderApp } from '../render-app';
import { createTestEnvironment } from '../test-environment';

const TEMPLATES = [GRATITUDE_JOURNAL, EXPOSURE_LOG, PHQ_9, OWN_TEMPLATE];

/** A test environment whose server stores the assignments that the app creates and changes. */
export function createActivitiesEnvironment({ assignments = [], clients = [MAYA, RENE] } = {}) {
  const environment = createTestEnvironment();
  const { api } = environment;
  const storedAssignments = [...assignments];

  function createAssignment({ data, headers }) {
    const { templateId, ...request } = JSON.parse(data);
    const idempotencyKey = headers['Idempotency-Key'];
    const id = `assignment-${idempotencyKey}`;

    if (!storedAssignments.some((assignment) => assignment.id === id)) {
      const { title } = TEMPLATES.find((template) => template.id === templateId);
      storedAssignments.unshift(buildAssignment({ id, idempotencyKey, title, timeOfDay: null, ...request }));
    }

    return [201, storedAssignments.find((assignment) => assignment.id === id)];
  }

  function updateAssignment({ url, data }) {
    const index = storedAssignments.findIndex(({ id }) => url === `/assignments/${id}`);
    storedAssignments[index] = { ...storedAssignments[index], ...JSON.parse(data) };

    return [200, storedAssignments[index]];
  }

  api.onGet('/templates').reply(200, buildPage(TEMPLATES));
  api.onGet('/clients').reply(200, buildPage(clients));
  api.onPost('/assignments').reply(createAssignment);
  api.onPatch(/^\/assignments\//).reply(updateAssignment);
  for (const { linkId, displayName, chatChannelId, clientTimeZone } of clients) {
    api.onGet(`/links/${linkId}`).reply(200, buildLink({ id: linkId, displayName, chatChannelId, clientTimeZone }));
    api
      .onGet(`/links/${linkId}/assignments`)
      .reply(() => [200, buildPage(storedAssignments.filter((assignment) => assignment.linkId === linkId))]);
  }

  return { ...environment, storedAssignments };
}

export async function openActivities(environment) {
  const app = await renderApp(environment);
  await navigateToClientTab('Activities');

  return app;
}

export async function openClientLibrary(environment) {
  const app = await openActivities(environment);
  await pressButton('Send an activity');
  await screen.findByText('Sending to Maya Okafor');

  return app;
}

export async function openLibraryTab(environment) {
  const app = await renderApp(environment);
  await pressTab('Library');

  return app;
}
