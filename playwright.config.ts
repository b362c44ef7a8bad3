import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const executablePath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  globalSetup: './e2e/globalSetup.ts',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  workers: 2,
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en',
    timezoneId: 'Asia/Ho_Chi_Minh',
    actionTimeout: 20_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
