import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { generateSW } from 'workbox-build';

const SERVICE_WORKER_NAME = 'service-worker.js';
const REGISTRATION_NAME = 'register-service-worker.js';
const MAX_FILE_BYTES = 10_000_000;

/** Waits for `load`, so that the first visit's own requests come before the copies for the cache. */
const REGISTRATION_SCRIPT = `addEventListener('load', () => navigator.serviceWorker?.register('/${SERVICE_WORKER_NAME}'));\n`;

/**
 * Makes the web export in `outputDirectory` start without a connection. The worker caches the export's files
 * and nothing from the server. A new release takes over once the browser has closed the app's tabs.
 */
export async function addServiceWorker(outputDirectory: string): Promise<void> {
  const pagePath = path.join(outputDirectory, 'index.html');
  const page = await readFile(pagePath, 'utf8');
  await writeFile(
    pagePath,
    page.replace('</body>', `<script src="/${REGISTRATION_NAME}" defer></script></body>`),
  );
  await writeFile(path.join(outputDirectory, REGISTRATION_NAME), REGISTRATION_SCRIPT);

  const { warnings } = await generateSW({
    swDest: path.join(outputDirectory, SERVICE_WORKER_NAME),
    globDirectory: outputDirectory,
    globPatterns: ['**/*'],
    // The default ignores node_modules, where the export keeps the icon font.
    globIgnores: ['**/*.map'],
    // These names hold a content hash.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    navigateFallback: '/index.html',
    // Firebase Hosting serves the sign-in pop-up under /__/.
    navigateFallbackDenylist: [/^\/__\//],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`The service worker is incomplete: ${warnings.join(' ')}`);
}
