import axe from 'axe-core';

import { declareScenarioTests, waitForLayout } from './catalog/catalog';
import { expect, test } from './support/fixtures';

const AXE_OPTIONS = {
  // This rule asks that a browser's Tab key can reach a scrolling element. A phone's screen reader scrolls it itself.
  light: { rules: { 'scrollable-region-focusable': { enabled: false } } },
  // The dark scheme changes only colors.
  dark: { runOnly: ['color-contrast'] },
};

async function findViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForLayout(page);
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run({ ...options, resultTypes: ['violations'] });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  }, AXE_OPTIONS[colorScheme]);
}

test.describe('axe finds no violation', () => {
  test.beforeEach(({ page }) => page.addInitScript(axe.source));

  declareScenarioTests(async ({ page, stateName }) => {
    for (const colorScheme of ['dark', 'light']) {
      expect.soft(await findViolations(page, colorScheme), `${stateName}, ${colorScheme}`).toEqual([]);
    }
  });
});
