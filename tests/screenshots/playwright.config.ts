import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/browser/baseConfig';
import type { DeviceOptions } from '../support/browser/fixtures';

const CONTENT_TAG = /@content/;

/** Every scene is captured on the phone. Those tagged `@content` are captured in the other variants too. */
export default defineConfig<DeviceOptions>(baseConfig, {
  testMatch: '*.scenes.ts',
  use: { locale: 'zh-TW', deviceScaleFactor: 2 },
  projects: [
    { name: 'phone' },
    { name: 'small', grep: CONTENT_TAG, use: { viewport: { width: 320, height: 568 } } },
    {
      name: 'tablet',
      grep: CONTENT_TAG,
      use: { viewport: { width: 820, height: 1180 }, deviceScaleFactor: 1 },
    },
    {
      name: 'desktop',
      grep: CONTENT_TAG,
      use: { viewport: { width: 1440, height: 900 }, deviceScaleFactor: 1, hasTouch: false },
    },
    { name: 'dark', grep: CONTENT_TAG, use: { colorScheme: 'dark' } },
    { name: 'english', grep: CONTENT_TAG, use: { locale: 'en-US' } },
    { name: 'large-text', grep: CONTENT_TAG, use: { devicePreferences: { textSize: 'large' } } },
  ],
});
