import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { DEFAULT_TIME, setProcessClock } from './clock';
import { findChromium } from './findChromium';

// Before any test file loads, so that the dates of its records agree with the browser's clock.
setProcessClock(DEFAULT_TIME);

const port = process.env.TEST_PORT ?? '5183';

export default defineConfig({
  outputDir: '../../../../output/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'dot',
  projects: [
    { name: 'tests', testMatch: '*.spec.ts' },
    { name: 'sweep', testMatch: 'sweepScenarios.ts' },
    { name: 'screenshots', testMatch: 'captureScreenshots.ts' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    screenshot: 'only-on-failure',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run preview --workspace @linden/mobile',
    cwd: '../../../..',
    env: { PORT: port },
    url: `http://localhost:${port}`,
    timeout: 180_000,
  },
});
