import {defineConfig} from '@playwright/test';
import {PHONE} from './e2e/support/phone.mjs';
import {chromiumLaunchOptions} from './scripts/chromium.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 15000},
  use: {
    ...PHONE,
    actionTimeout: 15000,
    screenshot: 'only-on-failure',
    launchOptions: chromiumLaunchOptions(),
  },
});
