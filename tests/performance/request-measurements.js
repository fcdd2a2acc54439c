import { act, screen } from '@testing-library/react-native';

import { advanceTime, MINUTE_MS } from '../support/clock';
import { renderApp } from '../support/render-app';
import { finishPendingWork } from './clock';
import { layOutList } from './list-layout';
import { createPracticeEnvironment } from './practice';
import { runSteps, SCREENS } from './screens';

// Longer than a query stays fresh, and shorter than the auto-lock delay.
const STALE_AGE_MS = 60_000;
// The server announces the expiry of a ten-minute access token one minute ahead.
const TOKEN_RENEWAL_INTERVAL_MS = 9 * MINUTE_MS;

async function openScreen(steps, sizes) {
  const environment = createPracticeEnvironment(sizes);
  const { relaunch } = await renderApp(environment);
  await runSteps(environment, steps);
  return { ...environment, relaunch };
}

const listRequestUrls = (api) => api.history.map(({ url }) => url);
const isTextShown = (text) => screen.queryByText(text) !== null;
// A skeleton has the same label.
const countSpinners = () => screen.queryAllByLabelText('Loading').length;

/** Resolves to the URLs of each round trip that a first visit waits for. All cached data is stale by then. */
export async function measureRoundTrips(screenName) {
  const { steps, text } = SCREENS[screenName];
  const environment = await openScreen(steps.slice(0, -1));
  const { requestGate } = environment;
  const roundTrips = [];

  await advanceTime(STALE_AGE_MS);
  requestGate.holdRequests();
  await runSteps(environment, steps.slice(-1));
  while (!isTextShown(text) || countSpinners() > 0) {
    const urls = requestGate.releaseRequests();
    if (urls.length === 0) {
      throw new Error(`Screen "${screenName}" lacks text "${text}" or shows a spinner, with no request pending`);
    }
    roundTrips.push(urls);
    await finishPendingWork();
  }
  return roundTrips;
}

/** Visits a screen, restarts the app, and visits it again while the server does not reply. */
export async function measureCachedVisit(screenName) {
  const { steps, text } = SCREENS[screenName];
  const environment = await openScreen(steps);

  environment.requestGate.holdRequests();
  await environment.relaunch();
  await runSteps(environment, steps);
  return { isDataShown: isTextShown(text), spinnerCount: countSpinners() };
}

/** Resolves to the URLs that are requested when more rows of Clients mount after the cache has become stale. */
export async function measureRowMountRequests() {
  const { api } = await openScreen([], { clientCount: 200 });

  await advanceTime(STALE_AGE_MS);
  api.resetHistory();
  await layOutList();
  return listRequestUrls(api);
}

/** Resolves to the URLs that an untouched app requests on `screenName` over `renewalCount` token lifetimes. */
export async function measureIdleRequests(screenName, renewalCount) {
  const { api, socketServer } = await openScreen(SCREENS[screenName].steps);

  api.resetHistory();
  for (let index = 0; index < renewalCount; index += 1) {
    await advanceTime(TOKEN_RENEWAL_INTERVAL_MS);
    await act(async () => socketServer.emit('token:expiring', {}));
    await finishPendingWork();
  }
  return listRequestUrls(api);
}
