import { readFileSync } from 'node:fs';
import path from 'node:path';

import nspell from 'nspell';

export type Dictionary = Pick<nspell, 'correct'>;

/**
 * Opens the Hunspell dictionary beside `packageEntryPath`. The dictionary packages export it only through
 * top-level await, which the CommonJS functions bundle cannot import.
 */
export function loadDictionary(packageEntryPath: string): Dictionary {
  const readFile = (fileName: string) => readFileSync(path.join(path.dirname(packageEntryPath), fileName));
  return nspell(readFile('index.aff'), readFile('index.dic'));
}
