import { defineConfig } from '@playwright/test';
import { findChromium } from './test/e2e/harness/chromium';

const isTakingShots = Boolean(process.env.SHOTS);

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: isTakingShots ? ['*.spec.ts', '*.tour.ts'] : '*.spec.ts',
  globalSetup: './test/e2e/harness/setUp.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: isTakingShots ? 240_000 : 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
});
