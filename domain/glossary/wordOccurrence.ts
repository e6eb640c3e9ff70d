import { FUNCTION_WORD_ENTRIES } from './functionWords';
import type { GlossaryEntry } from './glossaryEntry';
import type { GlossaryIndex } from './glossaryIndex';
import { segmentText } from './segmentText';

interface Sentence {
  en: string;
  zh: string | null;
}

/** A word or phrase as it stands in a text. */
export interface WordOccurrence {
  text: string;
  startIndex: number;
  entry: GlossaryEntry | null;
  sentence: Sentence;
}

export function listWords(
  text: string,
  glossaryIndex: GlossaryIndex,
  getSentence: (startIndex: number) => Sentence,
): WordOccurrence[] {
  return segmentText(text, glossaryIndex).flatMap(({ isWord, ...segment }) =>
    isWord ? { ...segment, sentence: getSentence(segment.startIndex) } : [],
  );
}

/** Returns the first occurrence of each term, in reading order except that function words come last. */
export function selectDistinctTerms<Word extends Pick<WordOccurrence, 'text' | 'entry'>>(
  words: Word[],
): Word[] {
  const terms = words.map(({ text, entry }) => entry?.term ?? text.toLowerCase());
  const distinctWords = words.filter((_, index) => terms.indexOf(terms[index] ?? '') === index);
  const isFunctionWord = ({ entry }: Word) => entry !== null && FUNCTION_WORD_ENTRIES.includes(entry);
  return [...distinctWords.filter((word) => !isFunctionWord(word)), ...distinctWords.filter(isFunctionWord)];
}
