import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/setup/prerequisites';
import type { TestOptions } from './e2e/support/fixtures';

// Workers load this file again and inherit the variable. It keeps concurrent runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig<TestOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // A test uses about two thirds of a core, so three workers fill a runner with two cores.
  workers: 3,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-background-networking', '--disable-gpu', '--font-render-hinting=none'],
    },
  },
  projects: [
    {
      name: 'acceptance',
      testDir: 'e2e',
      testMatch: '*.spec.ts',
      use: { isAerialImageDrawn: false },
    },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.capture.ts',
      timeout: 180_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
