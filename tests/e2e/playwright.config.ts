import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/browser/baseConfig';

export default defineConfig(baseConfig, {
  testMatch: '*.spec.ts',
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
});
