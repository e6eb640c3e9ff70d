import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** A network that drops packets must not delay `npm run dev` for long. */
const RESPONSE_TIMEOUT_MS = 10_000;

interface DownloadOptions {
  baseUrl: string;
  /** SHA-256 digests by relative file path. */
  digests: Record<string, string>;
  outputDirectory: string;
}

/** Downloads and checks every file. `outputDirectory` exists afterwards only if all of them passed. */
export async function downloadModel({ baseUrl, digests, outputDirectory }: DownloadOptions): Promise<void> {
  await mkdir(path.dirname(outputDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${outputDirectory}-partial-`);
  try {
    for (const [file, expectedDigest] of Object.entries(digests)) {
      const bytes = await fetchBytes(`${baseUrl}/${file}`);
      const digest = createHash('sha256').update(bytes).digest('hex');
      if (digest !== expectedDigest)
        throw new Error(`${file} has SHA-256 ${digest}; expected ${expectedDigest}.`);
      await mkdir(path.dirname(path.join(stagingDirectory, file)), { recursive: true });
      await writeFile(path.join(stagingDirectory, file), bytes);
    }
    await rename(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}

/** The timeout covers the response headers only, so a slow connection can still finish a large file. */
async function fetchBytes(url: string): Promise<Uint8Array> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), RESPONSE_TIMEOUT_MS);
  const response = await fetch(url, { signal: controller.signal }).finally(() => clearTimeout(timer));
  if (!response.ok) throw new Error(`${url} returned HTTP ${response.status}.`);
  return new Uint8Array(await response.arrayBuffer());
}
