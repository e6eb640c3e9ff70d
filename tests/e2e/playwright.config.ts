import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/browser/baseConfig';

export default defineConfig(baseConfig, { testMatch: '*.spec.ts' });
