import { screen, userEvent } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { createTestEnvironment, EMPTY_PAGE } from '../support/test-environment';
import { buildClient, buildLink, buildOverview, LINK_ID } from './client-fixtures';

export const LINK_PATH = `/links/${LINK_ID}`;

export const findButton = (name) => screen.findByRole('button', { name });
export const pressButton = async (name) => userEvent.press(await findButton(name));
export const toPage = (items) => ({ items, nextCursor: null });

/** The parsed bodies of the `method` requests that `api` has received for `url`. */
export function getRequestBodies(api, method, url) {
  return api.history[method].filter((request) => request.url === url).map(({ data }) => JSON.parse(data ?? null));
}

/** A practitioner with one client, whose link takes the changes that a PATCH sends. */
export function createClientEnvironment({ link: linkFields, overview } = {}) {
  const environment = createTestEnvironment();
  const { api } = environment;
  let link = buildLink(linkFields);

  api.onGet('/clients').reply(() => [200, toPage(link.status === 'active' ? [buildClient()] : [])]);
  api.onGet(LINK_PATH).reply(() => (link.status === 'active' ? [200, link] : [404]));
  api.onPatch(LINK_PATH).reply(({ data }) => {
    link = { ...link, ...JSON.parse(data) };
    return [200, link];
  });
  api.onGet(`${LINK_PATH}/overview`).reply(200, buildOverview(overview));
  api.onGet(`${LINK_PATH}/responses`).reply(200, EMPTY_PAGE);
  api.onGet('/channels/channel-1/messages').reply(200, EMPTY_PAGE);
  return environment;
}

export async function openClient(environment) {
  const app = await renderApp(environment);
  await pressButton(/^Maya Okafor/);
  return app;
}

export async function openOverview(environment) {
  const app = await openClient(environment);
  await findButton(/^Next session/);
  return app;
}
