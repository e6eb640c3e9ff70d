import path from 'node:path';
import { parseArgs } from 'node:util';

import waitOn from 'wait-on';

import { SECOND_MS } from '@/domain/time/duration';
import { runPublishCommand } from '@/scripts/content/runPublishCommand';

import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../stack/addresses';
import { connectAdminSdk } from '../stack/connectAdminSdk';
import { createFakeObjectStorage } from '../storage/fakeObjectStorage';

const USAGE = 'Usage: npm run content:publish -- CONTENT_DIRECTORY [--check]';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { check: { type: 'boolean', default: false } },
  });
  const [contentDirectory] = positionals;
  if (!contentDirectory || positionals.length > 1) throw new Error(USAGE);

  // The Admin SDK would retry a closed port for minutes.
  await waitOn({ resources: [`tcp:${LOOPBACK_HOST}:${DEV_PORTS.firestore}`], timeout: 3 * SECOND_MS }).catch(
    (cause) => {
      throw new Error(`No Firestore emulator is on port ${DEV_PORTS.firestore}. Start "npm run dev" first.`, {
        cause,
      });
    },
  );
  const { firestore } = connectAdminSdk(DEV_PROJECT_ID, DEV_PORTS);
  const objectStorage = createFakeObjectStorage({
    directory: path.resolve('dev/.data/media'),
    baseUrl: `http://${LOOPBACK_HOST}:${DEV_PORTS.media}`,
  });
  await runPublishCommand(contentDirectory, values.check, { firestore, objectStorage, now: Date.now() });
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
