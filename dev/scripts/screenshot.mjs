// Captures one screen against a running dev server. It builds its own preview, so that no edit reloads the page.
import { chromium } from '@playwright/test';
import { parseArgs } from 'node:util';
import { build, preview } from 'vite';

import { createDevApi } from '../simulator/dev-api.mjs';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS, waitForUnlock } from './chromium.mjs';
import { serverPort, serverUrl } from './settings.mjs';

const USAGE = `Usage: npm run screenshot -- OUTPUT_PATH [STEP...] [--small] [--dark] [--tall] [--empty | --signed-out]

  STEP          TEXT taps the control with that name; LABEL=VALUE fills a field; @offline turns on airplane mode
  --small       320×568 instead of 390×844
  --tall        a 2,000 point window, to see a scrolling screen whole
  --empty       sign in as the practitioner who has no clients`;
const TAPPABLE_ROLES = ['button', 'tab', 'link', 'switch', 'radio', 'checkbox', 'menuitem'];
// Long enough for a transition to end and a request to the local server to return.
const SETTLE_DELAY_MS = 900;

function getViewport({ small, tall }) {
  const viewport = small ? { width: 320, height: 568 } : PHONE_CONTEXT_OPTIONS.viewport;
  return tall ? { ...viewport, height: 2000 } : viewport;
}

async function openApp(page, options) {
  if (options['signed-out']) {
    await page.goto('/?systemBars');
    return;
  }
  const { practitioners } = await createDevApi(serverUrl).getLogins();
  await page.goto(`/?systemBars&signIn=${practitioners[options.empty ? 1 : 0].email}`);
  await waitForUnlock(page);
}

function runStep(page, step) {
  if (step === '@offline') {
    return page.evaluate(() => globalThis.phoneState.update({ isAirplaneMode: true }));
  }
  const [name, value] = step.split(/=(.*)/s);
  if (value !== undefined) {
    return page.getByRole('textbox', { name }).last().fill(value);
  }
  const controls = TAPPABLE_ROLES.map((role) => page.getByRole(role, { name })).reduce((union, next) => union.or(next));
  return controls.first().click();
}

const flagNames = ['small', 'dark', 'tall', 'empty', 'signed-out'];
const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: Object.fromEntries(flagNames.map((name) => [name, { type: 'boolean' }])),
});
const [outputPath, ...steps] = positionals;
if (!outputPath) {
  console.error(USAGE);
  process.exit(1);
}

const viteConfig = {
  logLevel: 'error',
  build: { outDir: `../.data/previews/screenshot-${serverPort}` },
  preview: { port: 0 },
};
await build(viteConfig);
const previewServer = await preview(viteConfig);
const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({
  ...PHONE_CONTEXT_OPTIONS,
  baseURL: previewServer.resolvedUrls.local[0],
  viewport: getViewport(options),
  colorScheme: options.dark ? 'dark' : 'light',
});
page.on('pageerror', (error) => console.error(error.stack));
page.on('console', (message) => message.type() === 'error' && console.error(message.text()));
try {
  await openApp(page, options);
  for (const step of steps) {
    await runStep(page, step);
    await page.waitForTimeout(SETTLE_DELAY_MS);
  }
} finally {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: outputPath });
  await browser.close();
  await previewServer.close();
}
