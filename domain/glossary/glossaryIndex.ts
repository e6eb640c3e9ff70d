import { FUNCTION_WORD_ENTRIES } from './functionWords';
import type { GlossaryEntry } from './glossaryEntry';
import { listInflections } from './listInflections';
import { tokenizeWords } from './tokenizeWords';

export interface GlossaryIndex {
  /** Keyed by space-separated words, in lower case except for names. */
  entriesByForm: Map<string, GlossaryEntry>;
  maxWordCount: number;
}

/** Indexes `entries` and the built-in function words. Where two entries share a form, the earlier wins. */
export function createGlossaryIndex(entries: GlossaryEntry[]): GlossaryIndex {
  const index: GlossaryIndex = { entriesByForm: new Map(), maxWordCount: 1 };

  function addForms(sourceEntries: GlossaryEntry[], listForms: (entry: GlossaryEntry) => string[]) {
    for (const entry of sourceEntries) {
      for (const form of listForms(entry)) {
        if (index.entriesByForm.has(form)) continue;
        index.entriesByForm.set(form, entry);
        index.maxWordCount = Math.max(index.maxWordCount, form.split(' ').length);
      }
    }
  }

  const names = entries.filter((entry) => entry.partOfSpeech === 'name');
  const commonWords = entries.filter((entry) => entry.partOfSpeech !== 'name');
  // A name keeps its capitals first, so that "May" and "US" do not hide "may" and "us".
  addForms(names, listSpellings);
  addForms([...commonWords, ...FUNCTION_WORD_ENTRIES, ...names], (entry) =>
    listSpellings(entry).map((spelling) => spelling.toLowerCase()),
  );
  addForms(entries, (entry) => listInflections(joinWords(entry.term).toLowerCase(), entry.partOfSpeech));
  return index;
}

/** Returns the entry for consecutive `words` from `tokenizeWords`, ignoring a final "'s", "'ll" or the like. */
export function findGlossaryEntry(words: string[], { entriesByForm }: GlossaryIndex): GlossaryEntry | null {
  const findForm = (form: string) => entriesByForm.get(form) ?? entriesByForm.get(form.toLowerCase());
  const form = words.join(' ');
  return findForm(form) ?? findForm(form.replace(/'(s|ll|d|ve|re)$/i, '')) ?? null;
}

function listSpellings(entry: GlossaryEntry): string[] {
  return [entry.term, ...entry.forms].map(joinWords);
}

function joinWords(text: string): string {
  return tokenizeWords(text)
    .map((token) => token.word)
    .join(' ');
}
