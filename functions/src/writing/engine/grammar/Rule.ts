import type { LocalizedText } from '@/domain/language';
import type { ErrorCategory } from '@/domain/writing/writingError';

import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import type { Token } from '../text/Token';
import { getInlineText } from '../text/tokenQueries';

/** Replaces the tokens from `first` to `last`, inclusive. */
export interface Finding {
  first: Token;
  last: Token;
  replacement: string;
  /** The learner's words that make the replacement necessary, such as the subject or the time phrase. */
  cue: string;
}

interface ReasonValues {
  original: string;
  fix: string;
  cue: string;
}

export interface Rule {
  id: string;
  category: ErrorCategory;
  explain: (values: ReasonValues) => LocalizedText;
  find: (sentence: Sentence, model: EnglishModel) => Finding[];
}

export function replaceToken(token: Token, replacement: string, cue = ''): Finding {
  return { first: token, last: token, replacement, cue };
}

export function insertBefore(token: Token, words: string, cue = ''): Finding {
  return replaceToken(token, `${words} ${getInlineText(token)}`, cue);
}

export function insertAfter(token: Token, words: string, cue = ''): Finding {
  return replaceToken(token, `${getInlineText(token)} ${words}`, cue);
}

type Check<Item> = (item: Item, sentence: Sentence, model: EnglishModel) => Finding | null;

/** Builds a rule's `find` from a check of one token. */
export function checkEachToken(check: Check<Token>): Rule['find'] {
  return (sentence, model) =>
    sentence.tokens.map((token) => check(token, sentence, model)).filter((finding) => finding !== null);
}

/** Builds a rule's `find` from a check of one predicate. */
export function checkEachPredicate(check: Check<Sentence['predicates'][number]>): Rule['find'] {
  return (sentence, model) =>
    sentence.predicates
      .map((predicate) => check(predicate, sentence, model))
      .filter((finding) => finding !== null);
}
