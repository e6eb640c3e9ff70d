import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { hashInput } from './hashInput';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/media');

/** Returns the bytes stored for `input` in the git-ignored cache, calling `compute` on a miss. */
export async function readThroughCache(input: unknown, compute: () => Promise<Buffer>): Promise<Buffer> {
  const cachePath = path.join(CACHE_DIRECTORY, hashInput(input));
  if (existsSync(cachePath)) return readFile(cachePath);

  const bytes = await compute();
  // The rename is atomic, so a concurrent reader never sees a partial entry.
  const temporaryPath = `${cachePath}.${crypto.randomUUID()}`;
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, cachePath);
  return bytes;
}
