import type { GlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { listWords, type WordOccurrence } from '@/domain/glossary/wordOccurrence';
import { findSentence } from '@/domain/review/findSentence';

import { type ArticleParagraph, parseParagraph } from './articleParagraph';

/** Returns each word of `paragraph` with its sentence. A heading, a list item or a line ends a sentence. */
export function listParagraphWords(
  paragraph: ArticleParagraph,
  glossaryIndex: GlossaryIndex,
): WordOccurrence[] {
  const { text } = parseParagraph(paragraph);
  return listWords(text, glossaryIndex, (startIndex) => {
    const lineStartIndex = text.lastIndexOf('\n', startIndex) + 1;
    const [line = ''] = text.slice(lineStartIndex).split('\n', 1);
    const en = findSentence(line, startIndex - lineStartIndex);
    // Translations are by paragraph, so only a one-sentence paragraph has one for the sentence.
    return { en, zh: en === paragraph.en ? paragraph.zh : null };
  });
}
