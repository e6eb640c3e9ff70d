import type { BilingualText } from '@/domain/content/publication';
import { findMissingWords } from '@/domain/glossary/findMissingWords';
import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';
import type { GlossaryEntrySource } from '@/domain/publishing/sourceFields';

import { getKkPhonetics } from '../../phonetics/getKkPhonetics';
import type { BuildContext } from '../ContentKind';

export function buildGlossaryEntry(source: GlossaryEntrySource, audioKey: string | null): GlossaryEntry {
  const { term, partOfSpeech, zh, forms } = source;
  // Dictionaries print phonetics in brackets or slashes, and editors copy them.
  const kk = source.kk.replace(/^[[/［]|[\]/］]$/g, '') || getKkPhonetics(term, partOfSpeech);
  return { term, kk, partOfSpeech, zh, forms, audioKey };
}

export interface Glossary {
  /** Returns the entries that a tap on some word of `texts` shows, and reports the words that have none. */
  selectEntries(texts: string[]): GlossaryEntry[];
}

/** Indexes `entries` once for all the documents of an item. */
export function createGlossary(entries: GlossaryEntry[], context: BuildContext): Glossary {
  const index = createGlossaryIndex(entries);
  return {
    selectEntries(texts) {
      context.reportMissingWords(findMissingWords(texts, index));
      const usedEntries = new Set(
        texts.flatMap((text) => segmentText(text, index).map(({ entry }) => entry)),
      );
      return entries.filter((entry) => usedEntries.has(entry));
    },
  };
}

export function buildExample(source: { exampleEn: string; exampleZh: string }): BilingualText | null {
  return source.exampleEn === '' ? null : { en: source.exampleEn, zh: source.exampleZh };
}
