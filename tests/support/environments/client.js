import { pressButton } from '../actions';
import { buildClient, buildLink, LINK_PATH } from '../fixtures/clients';
import { buildOverview } from '../fixtures/overview';
import { buildPage, EMPTY_PAGE } from '../mock-api';
import { findButton } from '../queries';
import { renderApp } from '../render-app';
import { createTestEnvironment } from '../test-environment';

/** A practitioner with one client, whose link takes the changes that a PATCH sends. */
export function createClientEnvironment({ link: linkFields, overview } = {}) {
  const environment = createTestEnvironment();
  const { api } = environment;
  let link = buildLink(linkFields);

  api.onGet('/clients').reply(() => [200, buildPage(link.status === 'active' ? [buildClient()] : [])]);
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
