// `npm run screenshots`: saves each state of the catalog as screenshots/SCENARIO/STATE.WIDTH-SCHEME.png.
import { declareScenarioTests, waitForLayout } from './catalog/catalog';

const SMALL_VIEWPORT = { width: 320, height: 568 };

declareScenarioTests(async ({ page, scenarioName, stateName, anchor }) => {
  const defaultViewport = page.viewportSize();

  for (const viewport of [defaultViewport, SMALL_VIEWPORT]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await waitForLayout(page);
      await anchor?.scrollIntoViewIfNeeded();
      await waitForLayout(page);
      await page.screenshot({ path: `screenshots/${scenarioName}/${stateName}.${viewport.width}-${colorScheme}.png` });
    }
  }
  await page.setViewportSize(defaultViewport);
  await waitForLayout(page);
});
