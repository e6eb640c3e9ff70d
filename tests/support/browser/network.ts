import type { BrowserContext, Page, Route } from '@playwright/test';

import type { ServiceBehaviors } from '@/dev/panel/serviceBehaviors';
import { DEV_PORTS } from '@/dev/stack/addresses';

import { APP_URL } from './testStack';

type Server = 'auth' | 'firestore' | 'functions' | 'media';
const SERVERS: Server[] = ['auth', 'firestore', 'functions', 'media'];

async function serveFromNode(route: Route): Promise<void> {
  await route.fulfill({ response: await route.fetch() });
}

function overrideOnlineState(isOnline: boolean): void {
  Object.defineProperty(navigator, 'onLine', { value: isOnline, configurable: true });
}

/** Chromium reports itself offline on a machine with no network, although it reaches the loopback stack. */
export async function reportOnline(context: BrowserContext): Promise<void> {
  await context.addInitScript(overrideOnlineState, true);
}

/** Airplane mode. The app's own files still load, as they do on a phone, so `page.reload()` is a restart. */
export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  const context = page.context();
  // Chromium takes a page that Playwright served for a public one, and would block its loopback requests.
  await context.grantPermissions(['local-network-access']);
  // The route stays after reconnecting, because removing it would fail the requests that it is serving.
  if (isOffline) await context.route(`${APP_URL}/**`, serveFromNode);
  await context.setOffline(isOffline);
  await context.addInitScript(overrideOnlineState, !isOffline);
  await page.evaluate(overrideOnlineState, !isOffline);
  await page.evaluate((type) => window.dispatchEvent(new Event(type)), isOffline ? 'offline' : 'online');
}

/**
 * Makes new requests to `servers` fail, or never answer, while the device reports a connection.
 * Returns a function that ends the fault.
 */
export async function disruptServers(page: Page, fault: 'unreachable' | 'unresponsive', servers = SERVERS) {
  const ports = servers.map((server) => String(DEV_PORTS[server]));
  const isDisrupted = (url: URL) => ports.includes(url.port);
  await page.route(isDisrupted, (route) => (fault === 'unreachable' ? route.abort() : undefined));
  return () => page.unroute(isDisrupted);
}

/** Sets the behavior of the fake store or media, now and after reloads, as the developer panel does. */
export async function setServiceBehaviors(page: Page, behaviors: Partial<ServiceBehaviors>): Promise<void> {
  function assignBehaviors(changes: Partial<ServiceBehaviors>) {
    globalThis.serviceBehaviors = { ...globalThis.serviceBehaviors, ...changes };
  }
  await page.addInitScript(assignBehaviors, behaviors);
  await page.evaluate(assignBehaviors, behaviors);
}
