import { defineConfig } from '@playwright/test';

import { usesRunningServers } from './e2e/support/environment.js';
import { VIEWPORTS } from './e2e/support/viewports.js';
import { getChromiumLaunchOptions } from './scripts/lib/chromium.js';

const launchOptions = getChromiumLaunchOptions();
const screenshotScale = Number(process.env.SCREENSHOT_SCALE || 1);

export default defineConfig({
  globalSetup: usesRunningServers ? undefined : './e2e/support/startServers.js',
  outputDir: `output/playwright/${process.env.E2E_RUN_NAME || 'default'}`,
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.js',
      timeout: 600_000,
      use: {
        deviceScaleFactor: screenshotScale,
        // captureScreen reads the browser's own surface, which deviceScaleFactor does not scale.
        launchOptions: {
          ...launchOptions,
          args: [...launchOptions.args, `--force-device-scale-factor=${screenshotScale}`],
        },
      },
    },
  ],
});
