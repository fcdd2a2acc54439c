import { waitFor } from '@testing-library/react-native';

import { CLIENT_SUMMARY, createMessagingEnvironment } from '../messages/open-messages';
import { renderApp } from '../support/render-app';

test("the templates, and the link and overview of today's clients only, are prefetched", async () => {
  const environment = createMessagingEnvironment();
  const items = [
    { ...CLIENT_SUMMARY, linkId: 'today', section: 'attention', nextSessionAt: new Date().toISOString() },
    { ...CLIENT_SUMMARY, linkId: 'later', nextSessionAt: '2099-01-01T15:00:00Z' },
  ];
  environment.api.onGet('/clients').reply(200, { items, nextCursor: null });

  await renderApp(environment);

  const getUrls = () =>
    new Set(environment.api.history.get.map(({ url }) => url).filter((url) => /^\/(links|templates)/.test(url)));
  await waitFor(() => expect(getUrls()).toEqual(new Set(['/templates', '/links/today', '/links/today/overview'])));
});
