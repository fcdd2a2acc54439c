import { waitFor } from '@testing-library/react-native';

import { createMessagingEnvironment } from '../support/environments/messaging';
import { buildClient } from '../support/fixtures/clients';
import { buildPage } from '../support/mock-api';
import { renderApp } from '../support/render-app';

test("the templates, and the link and overview of today's clients only, are prefetched", async () => {
  const environment = createMessagingEnvironment();
  const items = [
    buildClient({ linkId: 'today', section: 'attention', nextSessionAt: new Date().toISOString() }),
    buildClient({ linkId: 'later', nextSessionAt: '2099-01-01T15:00:00Z' }),
  ];
  environment.api.onGet('/clients').reply(200, buildPage(items));

  await renderApp(environment);

  const getUrls = () =>
    new Set(environment.api.history.get.map(({ url }) => url).filter((url) => /^\/(links|templates)/.test(url)));
  await waitFor(() => expect(getUrls()).toEqual(new Set(['/templates', '/links/today', '/links/today/overview'])));
});
