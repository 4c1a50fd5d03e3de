import { defineConfig } from '@playwright/test';

import { CHROMIUM_ARGUMENTS, findChromium } from './dev/chromium';
import { DEVICES } from './e2e/support/devices';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: process.env.CI !== undefined,
  // Gestures depend on frame timing. A test that passes only on retry is reported as flaky.
  retries: process.env.CI === undefined ? 0 : 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...DEVICES.phone,
    launchOptions: { executablePath: findChromium(), args: CHROMIUM_ARGUMENTS },
    colorScheme: 'dark',
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
