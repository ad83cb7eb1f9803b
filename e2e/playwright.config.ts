import { defineConfig } from '@playwright/test';

import { findChromium } from './support/find-chromium';

export default defineConfig({
  globalSetup: ['./support/check-route-coverage.ts', './support/global-setup.ts'],
  outputDir: 'results',
  reporter: 'dot',
  fullyParallel: true,
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    actionTimeout: 20_000,
    locale: 'fr-FR',
    timezoneId: 'Europe/Paris',
    viewport: { width: 390, height: 844 },
  },
  projects: [
    { name: 'flows', testMatch: 'flows/*.spec.ts', use: { screenshot: 'only-on-failure' } },
    { name: 'screenshots', testMatch: 'screenshots.spec.ts', teardown: 'contact-sheets' },
    { name: 'contact-sheets', testMatch: 'support/write-contact-sheets.ts' },
  ],
});
