import { buildAssignment } from '../support/fixtures/assignments';
import { buildClient, buildLink, CHANNEL_ID, LINK_PATH } from '../support/fixtures/clients';
import { buildHistory } from '../support/fixtures/messages';
import { buildDailyMoods, buildOverview } from '../support/fixtures/overview';
import { buildResponse } from '../support/fixtures/responses';
import { GRATITUDE_JOURNAL } from '../support/fixtures/templates';
import { buildPage, EMPTY_PAGE } from '../support/mock-api';
import { createTestEnvironment } from '../support/test-environment';
import { createRequestGate } from './request-gate';

const HOUR_MS = 60 * 60 * 1000;
const ENTRY_INTERVAL_HOURS = 12;

const getPastInstant = (hourCount) => new Date(Date.now() - hourCount * HOUR_MS).toISOString();

/** The first is Maya Okafor, whose link is the one that the other fixtures describe. */
export function buildClients(clientCount) {
  return Array.from({ length: clientCount }, (_, index) =>
    buildClient({
      ...(index > 0 && { linkId: `other-link-${index}`, displayName: `Client ${index}` }),
      averageMood: 5.5,
      lastActivityAt: getPastInstant(index),
      nextSessionAt: getPastInstant(-48 - index),
    }),
  );
}

export function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) =>
    buildResponse({
      id: `response-${index}`,
      submittedAt: getPastInstant(index * ENTRY_INTERVAL_HOURS),
      moodValue: 6,
      excerpt: `Entry ${index}`,
    }),
  );
}

/** A test environment whose server returns each list whole, as if the user had already loaded every page. */
export function createPracticeEnvironment({ clientCount = 20, messageCount = 20, entryCount = 20 } = {}) {
  const environment = createTestEnvironment();
  const { api, services } = environment;
  const clients = buildClients(clientCount);
  const entries = buildEntries(entryCount);
  const dailyMoods = buildDailyMoods([4, 5, 6, 5, 7, 6, 6]);
  const requestGate = createRequestGate(services.transport.httpAdapter);

  services.transport.httpAdapter = requestGate.httpAdapter;
  api.onGet('/clients').reply(200, buildPage(clients));
  api.onGet('/templates').reply(200, buildPage([GRATITUDE_JOURNAL]));
  api.onGet(LINK_PATH).reply(200, buildLink());
  api.onGet(`${LINK_PATH}/overview`).reply(200, buildOverview({ dailyMoods, averageMood: 5.6 }));
  api.onGet(`${LINK_PATH}/assignments`).reply(200, buildPage([buildAssignment({ title: 'Evening walk' })]));
  api.onGet(`${LINK_PATH}/responses`).reply(200, buildPage(entries));
  api.onGet(`${LINK_PATH}/files`).reply(200, EMPTY_PAGE);
  api.onGet('/responses/response-0').reply(200, { ...entries[0], prompts: GRATITUDE_JOURNAL.prompts });
  api.onGet(`/channels/${CHANNEL_ID}/messages`).reply(200, buildPage(buildHistory(messageCount)));
  return { ...environment, clients, requestGate };
}
