import path from 'node:path';

import { defineConfig, type LaunchOptions } from '@playwright/test';
import which from 'which';

import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';

import { APP_URL } from './testStack';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');

function findChromium(): string {
  const commands = ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath =
    process.env.CHROMIUM_PATH ??
    commands.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error(`Set CHROMIUM_PATH, or put one of ${commands.join(', ')} on PATH.`);
  return executablePath;
}

/** Returns the browser's launch options. A file that needs more flags passes them to `test.use`. */
export function getLaunchOptions(...extraArgs: string[]): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      '--autoplay-policy=no-user-gesture-required',
      ...extraArgs,
    ],
  };
}

/** What the browser tests, the screenshots and the benchmarks share: a phone, and the test stack. */
export const baseConfig = defineConfig({
  outputDir: path.join(REPOSITORY_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 2 * MINUTE_MS,
  // The first call of each function waits for the emulator to start its process.
  expect: { timeout: 20 * SECOND_MS },
  use: {
    baseURL: APP_URL,
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30 * SECOND_MS,
    screenshot: 'only-on-failure',
    // `page.route` does not see the requests of a page that a service worker controls.
    serviceWorkers: 'block',
  },
  webServer: {
    command: 'node --import tsx tests/support/browser/runTestStack.ts',
    cwd: REPOSITORY_DIRECTORY,
    url: APP_URL,
    reuseExistingServer: Boolean(process.env.REUSE_STACK),
    timeout: 10 * MINUTE_MS,
    gracefulShutdown: { signal: 'SIGINT', timeout: MINUTE_MS },
  },
});
