import { test } from '../support/fixtures';
import { ACTIVITY_TOURS } from './activity-tours';
import { AUTH_TOURS } from './auth-tours';
import { CLIENT_TOURS } from './client-tours';
import { createDriver } from './driver';
import { LONG_TEXT_TOURS } from './long-text-tours';
import { RECORD_TOURS } from './record-tours';
import { SETTINGS_TOURS } from './settings-tours';

const TOUR_TIMEOUT_MS = 180_000;
const LAYOUT_FRAME_COUNT = 3;

// A tour launches the app once and passes through the states of a few related screens.
const TOURS = {
  ...AUTH_TOURS,
  ...CLIENT_TOURS,
  ...RECORD_TOURS,
  ...ACTIVITY_TOURS,
  ...SETTINGS_TOURS,
  ...LONG_TEXT_TOURS,
};

/** Declares one test per tour, which awaits `onState({ page, tourName, stateName, anchor })` in each state. */
export function declareTourTests(onState) {
  test.use({ reducedMotion: 'reduce' });
  test.describe.configure({ timeout: TOUR_TIMEOUT_MS });

  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(tourName, async ({ page, phone, practitioner }) => {
      const app = createDriver(page, phone, (stateName, anchor) => onState({ page, tourName, stateName, anchor }));
      await runTour({ app, page, phone, practitioner });
    });
  }
}

/** Resolves once React has rendered a change of the viewport or color scheme, and the layout that follows from it. */
export async function waitForLayout(page) {
  await page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}
