import { defineConfig } from '@playwright/test';

import {
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
} from './test/e2e/support/browser';

const port = process.env.TEST_PORT ?? '8091';
const baseURL = process.env.BASE_URL ?? `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: process.env.BASE_URL
    ? undefined
    : {
        command: 'npm run dev -- --production',
        env: { PORT: port },
        url: baseURL,
        timeout: 600_000,
      },
});
