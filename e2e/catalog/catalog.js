import { test } from '../support/fixtures';
import { ACTIVITY_SCENARIOS } from './activity-scenarios';
import { AUTH_SCENARIOS } from './auth-scenarios';
import { CLIENT_SCENARIOS } from './client-scenarios';
import { createDriver } from './driver';
import { LONG_TEXT_SCENARIOS } from './long-text-scenarios';
import { RECORD_SCENARIOS } from './record-scenarios';
import { SETTINGS_SCENARIOS } from './settings-scenarios';

const SCENARIO_TIMEOUT_MS = 180_000;
const LAYOUT_FRAME_COUNT = 3;

// A scenario launches the app once and passes through the states of a few related screens.
const SCENARIOS = {
  ...AUTH_SCENARIOS,
  ...CLIENT_SCENARIOS,
  ...RECORD_SCENARIOS,
  ...ACTIVITY_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...LONG_TEXT_SCENARIOS,
};

/** Declares one test per scenario, which awaits `onState({ page, scenarioName, stateName, anchor })` in each state. */
export function declareScenarioTests(onState) {
  test.use({ reducedMotion: 'reduce' });
  test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });

  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    test(scenarioName, async ({ page, phone, practitioner }) => {
      const app = createDriver(page, phone, (stateName, anchor) => onState({ page, scenarioName, stateName, anchor }));
      await runScenario({ app, page, phone, practitioner });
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
