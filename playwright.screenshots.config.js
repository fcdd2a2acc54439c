import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testMatch: 'screenshots.js',
  use: { ...baseConfig.use, hasSystemBars: true },
});
