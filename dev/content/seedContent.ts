import { createHash } from 'node:crypto';
import { readdir, stat } from 'node:fs/promises';
import path from 'node:path';

import { getTaipeiMonth } from '@/domain/time/taipeiTime';
import type { PublishingDependencies } from '@/functions/src/content/directory/publishContentDirectory';
import { publishDueContent } from '@/functions/src/content/publishDueContent';

import { shiftIssueMonths } from './shiftIssueMonths';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const SAMPLES_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/content/samples');

/** The samples, and the code that turns them into documents. */
const INPUT_DIRECTORIES = [
  'dev/content/samples',
  'domain',
  'functions/src/content',
  'functions/src/phonetics',
];

/** Publishes the sample content, with its newest issues in the current month, unless nothing has changed. */
export async function seedContent(dependencies: PublishingDependencies): Promise<void> {
  const { firestore, now } = dependencies;
  const currentMonth = getTaipeiMonth(now);
  const stateReference = firestore.doc('devState/contentSeed');
  const [state, fingerprint] = await Promise.all([stateReference.get(), computeFingerprint(currentMonth)]);

  if (state.get('fingerprint') !== fingerprint) {
    // These modules load the pronouncing dictionary, which an unchanged start does not need.
    const { readContentDirectory } = await import('@/functions/src/content/directory/readContentDirectory');
    const { publishContentDirectory } =
      await import('@/functions/src/content/directory/publishContentDirectory');
    const directory = await readContentDirectory(SAMPLES_DIRECTORY);
    const submissions = shiftIssueMonths(directory.submissions, currentMonth);
    await publishContentDirectory({ ...directory, submissions }, dependencies);
    await stateReference.set({ fingerprint });
  }
  await publishDueContent(firestore, now);
}

async function computeFingerprint(currentMonth: string): Promise<string> {
  const hash = createHash('sha256').update(currentMonth);
  for (const directory of INPUT_DIRECTORIES) {
    const entries = await readdir(path.join(REPOSITORY_ROOT, directory), { recursive: true });
    for (const entry of entries.sort()) {
      const { size, mtimeMs } = await stat(path.join(REPOSITORY_ROOT, directory, entry));
      hash.update(`${entry} ${size} ${mtimeMs}\n`);
    }
  }
  return hash.digest('hex');
}
