import { join } from 'node:path';

import { defineConfig } from '@playwright/test';

import { findBrowser } from './scripts/browser';

const port = Number(process.env.E2E_PORT ?? 4714);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // Generous, because a limit here only bounds a failure: no test measures speed.
  timeout: 240_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 360, height: 640 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // A spec opts in with test.use({ serviceWorkers: 'allow' }).
    serviceWorkers: 'block',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      args: ['--disable-quic'],
      env: { ...process.env, FONTCONFIG_FILE: join(__dirname, 'e2e/support/fonts.conf') },
    },
  },
  webServer: {
    command: `node --import tsx e2e/support/serve.ts "${process.env.E2E_BUILD ?? 'dist'}" ${port}`,
    url: `http://127.0.0.1:${port}`,
  },
});
