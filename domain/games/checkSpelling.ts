import type { WordListEntry } from '@/domain/content/ebookIssue';
import { splitAtTerm } from '@/domain/glossary/splitAtTerm';
import { isTypedAnswerAccepted } from '@/domain/typedAnswer';

import { hasSharedSense } from './roundWords';

/** Zhuyin symbols and Chinese characters. */
const CHINESE_INPUT_PATTERN = /[\u3100-\u312f\u3400-\u9fff]/;

/** `synonym` and `notEnglish` do not count as a miss: the learner tries again. */
export type SpellingVerdict = 'correct' | 'incorrect' | 'synonym' | 'notEnglish';

/** Accepts the dictionary form of `entry`, and the form that fills the blank of its example sentence. */
export function checkSpelling(
  text: string,
  entry: WordListEntry,
  wordList: readonly WordListEntry[],
): SpellingVerdict {
  const exampleForms = splitAtTerm(entry.example?.en ?? '', entry.word, entry.partOfSpeech)
    .filter((part) => part.isTerm)
    .map((part) => part.text);
  if (isTypedAnswerAccepted(text, [entry.word, ...exampleForms])) return 'correct';
  if (CHINESE_INPUT_PATTERN.test(text)) return 'notEnglish';
  const synonyms = wordList.filter((other) => hasSharedSense(entry, other)).map(({ word }) => word);
  return isTypedAnswerAccepted(text, synonyms) ? 'synonym' : 'incorrect';
}
