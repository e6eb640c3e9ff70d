import type { WordListEntry } from '@/domain/content/ebookIssue';
import type { GlossaryEntry } from '@/domain/glossary/glossaryEntry';
import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';
import { findSentence } from '@/domain/review/findSentence';

import type { PageMessageOf } from './pageMessage';
import type { ReaderPage } from './readerPages';

export interface SelectedWord {
  text: string;
  entry: GlossaryEntry | null;
  sentence: { en: string; zh: string | null } | null;
}

/** Returns null when no word of an article starts at the position in `message`. */
export function findArticleWord(
  message: PageMessageOf<'selectWord'>,
  pages: ReaderPage[],
  glossaryIndex: GlossaryIndex,
): SelectedWord | null {
  const page = pages[message.pageIndex];
  const paragraph = page?.type === 'article' ? page.paragraphs[message.paragraphIndex] : undefined;
  if (!paragraph) return null;
  const segment = segmentText(paragraph.en, glossaryIndex).find(
    ({ isWord, startIndex }) => isWord && startIndex === message.startIndex,
  );
  if (!segment) return null;

  const en = findSentence(paragraph.en, segment.startIndex);
  // Translations are by paragraph, so only a one-sentence paragraph has one for the sentence.
  const zh = en === paragraph.en ? paragraph.zh : null;
  return { text: segment.text, entry: segment.entry, sentence: { en, zh } };
}

export function convertListedWord({ word, example, ...fields }: WordListEntry): SelectedWord {
  return { text: word, entry: { term: word, forms: [], ...fields }, sentence: example };
}
