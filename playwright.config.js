import { defineConfig } from '@playwright/test';
import which from 'which';

// The address bar's popups cost a second of CPU per page. This list replaces Playwright's own, so
// it repeats the entries that these tests need.
const disabledFeatures = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'MediaRouter',
  'OptimizationHints',
  'PaintHolding',
];

export default defineConfig({
  globalSetup: './test/support/templateDatabase.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        // Half the default frame rate, since a room encodes the camera once for each peer.
        '--use-fake-device-for-media-stream=fps=10',
        '--allow-loopback-in-peer-connection',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        '--autoplay-policy=no-user-gesture-required',
        `--disable-features=${disabledFeatures.join()}`,
      ],
    },
  },
  projects: [
    { name: 'journeys', testDir: 'test/journeys', outputDir: 'test-results/journeys' },
    {
      name: 'screens',
      testDir: 'test/screens',
      outputDir: 'test-results/sweep',
      timeout: 1_200_000,
    },
  ],
});
