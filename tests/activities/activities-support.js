import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { EXPOSURE_LOG, GRATITUDE_JOURNAL, OWN_TEMPLATE, PHQ_9 } from '../library/template-fixtures';
import { renderApp } from '../support/render-app';
import { createTestEnvironment } from '../support/test-environment';
import { buildAssignment, MAYA, RENE } from './assignment-fixtures';

const TEMPLATES = [GRATITUDE_JOURNAL, EXPOSURE_LOG, PHQ_9, OWN_TEMPLATE];

const createPage = (items) => ({ items, nextCursor: null });

/** A test environment whose server stores the assignments that the app creates and changes. */
export function createActivitiesEnvironment({ assignments = [], clients = [MAYA, RENE] } = {}) {
  const environment = createTestEnvironment();
  const { api, services } = environment;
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

  api.onGet('/templates').reply(200, createPage(TEMPLATES));
  api.onGet('/clients').reply(200, createPage(clients));
  api.onPost('/assignments').reply(createAssignment);
  api.onPatch(/^\/assignments\//).reply(updateAssignment);
  for (const client of clients) {
    api.onGet(`/links/${client.linkId}`).reply(200, { ...client, id: client.linkId, status: 'active' });
    api
      .onGet(`/links/${client.linkId}/assignments`)
      .reply(() => [200, createPage(storedAssignments.filter(({ linkId }) => linkId === client.linkId))]);
  }

  return {
    ...environment,
    storedAssignments,
    getRequestBodies: (method, url) =>
      api.history[method].filter((request) => request.url === url).map(({ data }) => JSON.parse(data)),
    setOnline: (isOnline) => act(async () => services.connectivity.setOnline(isOnline)),
  };
}

/** The app writes its store when it goes to the background. */
export async function flushStorage({ services }) {
  await act(async () => services.appState.setState('background'));
  await act(async () => services.appState.setState('active'));
}

export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);

/** Both taps arrive before React renders the result of the first. */
export async function pressButtonTwice(name) {
  const { onClick } = (await screen.findByRole('button', { name })).props;
  const event = { nativeEvent: {} };

  await act(async () => {
    onClick(event);
    onClick(event);
  });
}

export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function pickDateTime(fieldName, date) {
  await pressButton(fieldName);
  await fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date);
}

export async function navigateToActivities() {
  await pressButton(/^Maya Okafor/);
  await pressControl('tab', 'Activities');
}

export async function openActivities(environment) {
  const app = await renderApp(environment);
  await navigateToActivities();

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
  await pressControl('tab', 'Library');

  return app;
}
