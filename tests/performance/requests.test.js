import { installManualClock } from './clock';
import {
  measureCachedVisit,
  measureIdleRequests,
  measureRoundTrips,
  measureRowMountRequests,
} from './request-measurements';
import { SCREENS } from './screens';

installManualClock();

test.each([
  ['Overview', ['/links/link-1', '/links/link-1/overview']],
  ['Messages, from a push', ['/channels/channel-1/messages', '/links/link-1']],
])('a first visit to %s takes one round trip', async (screenName, expectedUrls) => {
  const roundTrips = await measureRoundTrips(screenName);

  expect(roundTrips).toEqual([expect.arrayContaining(expectedUrls)]);
});

test.each(Object.keys(SCREENS))('after a restart, %s shows from the cache with no spinner', async (screenName) => {
  expect(await measureCachedVisit(screenName)).toEqual({ isDataShown: true, spinnerCount: 0 });
});

test('mounting more rows makes no request', async () => {
  expect(await measureRowMountRequests()).toEqual([]);
});

test('an idle app requests only its token refresh', async () => {
  expect(await measureIdleRequests('Messages', 2)).toEqual(['/auth/refresh', '/auth/refresh']);
});
