import { test as baseTest, expect } from '@playwright/test';

import { createPractitioner } from './accounts';
import { createPhone } from './phone';

export { expect };

export const test = baseTest.extend({
  /** Whether the phone draws a status bar and has safe-area insets. */
  hasSystemBars: [false, { option: true }],

  /** A new, enrolled practitioner with no clients. */
  practitioner: async ({}, use) => {
    await use(await createPractitioner());
  },

  /** A simulated client, Maya Okafor, linked to `practitioner`. */
  client: async ({ practitioner }, use) => {
    await use(await practitioner.linkClient());
  },

  phone: async ({ page, hasSystemBars }, use) => {
    const uncaughtErrors = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(createPhone(page, { hasSystemBars }));
    expect(uncaughtErrors).toEqual([]);
  },
});
