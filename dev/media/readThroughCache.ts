import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

const CACHE_DIRECTORY = path.resolve(__dirname, '../../.cache/media');

/** Returns a short digest of the JSON form of `input`. */
export function hashInput(input: unknown): string {
  return createHash('sha256').update(JSON.stringify(input)).digest('hex').slice(0, 16);
}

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
