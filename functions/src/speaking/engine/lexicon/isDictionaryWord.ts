import { dictionary } from 'cmu-pronouncing-dictionary';

import { formatPhones, type Pronunciation } from './pronunciations';

let phoneSequences: Set<string> | undefined;

/** Whether some word is pronounced with these phones, whatever its stress. The index is built on first use. */
export function isDictionaryWord(pronunciation: Pronunciation): boolean {
  phoneSequences ??= new Set(Object.values(dictionary).map((entry) => entry.replace(/\d| #.*/g, '')));
  return phoneSequences.has(formatPhones(pronunciation));
}
