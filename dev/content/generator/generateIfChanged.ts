import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { hashInput } from '@/dev/media/hashInput';

import { FINGERPRINT_PATH, OUTPUT_DIRECTORY } from './paths';

const fingerprints = JSON.parse(readFileSync(FINGERPRINT_PATH, 'utf8')) as Record<string, string>;

/**
 * Calls `generate` unless `outputPath` exists and was generated from the same `input`.
 * The fingerprints are committed, so a fresh clone rewrites no media either.
 */
export async function generateIfChanged(
  outputPath: string,
  input: unknown,
  generate: () => Promise<unknown>,
): Promise<void> {
  const key = path.relative(OUTPUT_DIRECTORY, outputPath).replaceAll(path.sep, '/');
  const fingerprint = hashInput(input);
  if (fingerprints[key] === fingerprint && existsSync(outputPath)) return;

  mkdirSync(path.dirname(outputPath), { recursive: true });
  await generate();
  fingerprints[key] = fingerprint;
  writeFileSync(FINGERPRINT_PATH, `${JSON.stringify(fingerprints, Object.keys(fingerprints).sort(), 2)}\n`);
  console.log(`Generated ${key}`);
}
