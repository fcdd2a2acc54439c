import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Playwright's options for a 390×844 phone in the seeded practitioner's time zone. */
export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'America/New_York',
  permissions: ['clipboard-read', 'clipboard-write'],
};

export function getChromiumLaunchOptions() {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find((candidatePath) => existsSync(candidatePath));
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return { executablePath };
}

/** A cold start is locked until the biometrics fake has answered the app's prompt. */
export async function waitForUnlock(page) {
  await page.waitForFunction(() => globalThis.services?.biometrics.promptCount > 0);
  await page.getByText('Midweek is locked').waitFor({ state: 'hidden' });
}
