import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `task` with a temporary directory that is removed afterwards. */
export async function withTemporaryDirectory<Result>(
  task: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'moonread-media-'));
  try {
    return await task(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
