import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/chromium';

const port = process.env.E2E_PORT ?? '4317';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 1500, height: 1240 },
    timezoneId: 'America/Chicago',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx dev/server/main.ts --scratch',
    env: { PORT: port },
    url: `${baseURL}/health`,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  },
});
