import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './e2e/support/browser.ts';

const isPackageRun = Boolean(process.env.TEST_PACKAGE);

export default defineConfig({
  testDir: 'e2e',
  testMatch: isPackageRun ? '*.package.spec.ts' : /(?<!\.package)\.spec\.ts$/,
  testIgnore: process.env.REAL_RIDES_DIR ? [] : '*.real.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: LAUNCH_OPTIONS,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
