import { QueryClient } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import { createDeferredReply } from '../support/deferred-reply';
import { createClientEnvironment, openClient, openOverview } from '../support/environments/client';
import { buildLink, LINK_ID, LINK_PATH } from '../support/fixtures/clients';

async function openArchiveDialog(link) {
  const environment = createClientEnvironment({ link });
  await openOverview(environment);
  await pressButton('Client options');
  await pressButton('Archive client');
  return environment;
}

/** Returns a function that lists the link-scoped queries of the app that is rendered afterward. */
function spyOnLinkQueries() {
  const mount = jest.spyOn(QueryClient.prototype, 'mount');

  return () => mount.mock.contexts.flatMap((queryClient) => queryClient.getQueriesData({ queryKey: ['links'] }));
}

test('the confirmation warns of open help requests', async () => {
  await openArchiveDialog({ openHelpRequestCount: 2 });

  expect(screen.getByText('Maya has 2 requests for help that you haven’t marked as addressed.')).toBeOnTheScreen();
});

test('archiving returns to a list without the client', async () => {
  await openArchiveDialog();

  await pressButton('Archive');

  expect(await screen.findByText('Maya Okafor was archived')).toBeOnTheScreen();
  expect(await screen.findByText('No clients yet')).toBeOnTheScreen();
});

test('archiving does not request the archived link, which the access log would list as refused', async () => {
  const { api, socketServer } = await openArchiveDialog();
  const { handler, sendReply } = createDeferredReply();
  api.onPatch(LINK_PATH).reply(handler);
  await pressButton('Archive');
  api.resetHistory();

  await act(async () => socketServer.emit('link:changed', { linkId: LINK_ID }));
  await sendReply(200, buildLink({ status: 'archived' }));

  await screen.findByText('Maya Okafor was archived');
  expect(api.history.get.filter(({ url }) => url.startsWith(LINK_PATH))).toEqual([]);
});

test('archiving removes the client’s data from the cache', async () => {
  const getLinkQueries = spyOnLinkQueries();
  await openArchiveDialog();
  expect(getLinkQueries()).not.toEqual([]);

  await pressButton('Archive');

  await waitFor(() => expect(getLinkQueries()).toEqual([]));
});

test('a failed archiving keeps the confirmation open', async () => {
  const { api } = await openArchiveDialog();
  api.onPatch(LINK_PATH).reply(500);

  await pressButton('Archive');

  expect(await screen.findByText('Something went wrong on our side. Please try again.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Archive Maya?' })).toBeOnTheScreen();
});

test('a link that answers 404 leads back to Clients', async () => {
  const environment = createClientEnvironment();
  environment.api.onGet(LINK_PATH).reply(404);
  await openClient(environment);
  await screen.findByText('This client has been archived');

  await pressButton('Back to Clients');

  expect(await screen.findByRole('heading', { name: 'Clients' })).toBeOnTheScreen();
});
