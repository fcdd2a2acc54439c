import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './dev/scripts/chromium.mjs';
import { databaseUrl, previewPort, previewUrl, serverPort, serverUrl } from './e2e/support/settings';

const previewDirectory = `../.data/previews/${previewPort}`;
const portVariables = { SERVER_PORT: String(serverPort), PREVIEW_PORT: String(previewPort) };

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${previewPort}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: previewUrl,
    launchOptions: getChromiumLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: `.venv/bin/python -m dev --port ${serverPort} --reset`,
      cwd: 'server',
      env: { DATABASE_URL: databaseUrl },
      url: `${serverUrl}/health`,
      timeout: 120_000,
    },
    {
      name: 'preview',
      command: `npx vite build --logLevel error --outDir ${previewDirectory} && npx vite preview --outDir ${previewDirectory}`,
      env: portVariables,
      url: previewUrl,
      timeout: 180_000,
    },
  ],
});
