import type { BilingualText } from '@/domain/content/publication';
import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';
import type { GlossaryEntrySource } from '@/domain/publishing/sourceFields';

import { getKkPhonetics } from '../../phonetics/getKkPhonetics';

export function buildGlossaryEntry(source: GlossaryEntrySource, audioKey: string | null): GlossaryEntry {
  const { term, partOfSpeech, zh, forms } = source;
  // Dictionaries print phonetics in brackets or slashes, and editors copy them.
  const kk = source.kk.replace(/^[[/［]|[\]/］]$/g, '') || getKkPhonetics(term, partOfSpeech);
  return { term, kk, partOfSpeech, zh, forms, audioKey };
}

/** Returns the entries of `glossary` that a tap on some word of `texts` shows. */
export function selectUsedEntries(glossary: GlossaryEntry[], texts: string[]): GlossaryEntry[] {
  const index = createGlossaryIndex(glossary);
  const usedEntries = new Set(texts.flatMap((text) => segmentText(text, index).map(({ entry }) => entry)));
  return glossary.filter((entry) => usedEntries.has(entry));
}

export function buildExample(source: { exampleEn: string; exampleZh: string }): BilingualText | null {
  return source.exampleEn === '' ? null : { en: source.exampleEn, zh: source.exampleZh };
}
