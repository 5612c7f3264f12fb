import { defineConfig } from '@playwright/test';

import { createE2eServerConfig } from './dev/server/e2eServer';
import {
  API_PORT,
  getLaunchOptions,
  PHONE_CONTEXT_OPTIONS,
  PREVIEW_COMMAND,
  PREVIEW_URL,
} from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots.spec.ts' },
    { name: 'screenshots', testDir: 'e2e', testMatch: 'screenshots.spec.ts' },
  ],
  webServer: [
    { command: PREVIEW_COMMAND, url: PREVIEW_URL },
    createE2eServerConfig(API_PORT, PREVIEW_URL),
  ],
});
