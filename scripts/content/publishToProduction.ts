import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { loadObjectStorage } from '@/functions/src/configuration/productionServices';

import { runPublishCommand } from './runPublishCommand';

const USAGE = 'Usage: npm run content:publish:production -- CONTENT_DIRECTORY --project PROJECT_ID [--check]';

async function runCommand(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, check: { type: 'boolean', default: false } },
  });
  const [contentDirectory] = positionals;
  if (!contentDirectory || positionals.length > 1 || !values.project) throw new Error(USAGE);

  const objectStorage = await loadObjectStorage();
  const firestore = getFirestore(initializeApp({ projectId: values.project }));
  await runPublishCommand(contentDirectory, values.check, { firestore, objectStorage, now: Date.now() });
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
