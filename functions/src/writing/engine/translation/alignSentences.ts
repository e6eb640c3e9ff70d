import { diffArrays } from 'diff';

import type { Sentence } from '../text/analyzeText';
import type { Predicate } from '../text/findPredicates';
import type { Token } from '../text/Token';

/** A translation as one run of tokens, without punctuation. */
export interface Translation {
  text: string;
  tokens: Token[];
  predicates: Predicate[];
}

/** A place where the learner's tokens differ from the reference's. Either side may be empty. */
export interface Difference {
  removed: Token[];
  added: Token[];
  /** The learner's tokens on both sides of the difference. */
  before: Token | undefined;
  after: Token | undefined;
}

export interface Alignment {
  reference: Translation;
  differences: Difference[];
  /** The share of the tokens of both sentences that are aligned, from 0 to 1. */
  similarity: number;
}

export function createTranslation(text: string, sentences: Sentence[]): Translation {
  return {
    text,
    tokens: sentences
      .flatMap(({ tokens }) => tokens)
      .filter(
        ({ kind, text: tokenText }) => kind === 'word' || kind === 'number' || /\p{L}/u.test(tokenText),
      ),
    predicates: sentences.flatMap(({ predicates }) => predicates),
  };
}

function isSameWord(first: Token, second: Token): boolean {
  const isContractionOf = (clitic: Token, full: Token) =>
    clitic.isClitic &&
    ((clitic.word === "'s" && /^(is|has|us)$/.test(full.word)) ||
      (clitic.word === 'would' && full.word === 'had'));
  return first.word === second.word || isContractionOf(first, second) || isContractionOf(second, first);
}

export function alignSentences(answer: Translation, reference: Translation): Alignment {
  const differences: Difference[] = [];
  let answerIndex = 0;
  let alignedCount = 0;
  let current: Difference | null = null;
  for (const change of diffArrays(answer.tokens, reference.tokens, { comparator: isSameWord })) {
    if (!change.added && !change.removed) {
      alignedCount += change.count;
      answerIndex += change.count;
      current = null;
      continue;
    }
    if (!current) {
      current = { removed: [], added: [], before: answer.tokens[answerIndex - 1], after: undefined };
      differences.push(current);
    }
    (change.added ? current.added : current.removed).push(...change.value);
    if (change.removed) answerIndex += change.count;
    current.after = answer.tokens[answerIndex];
  }
  return {
    reference,
    differences,
    similarity: (2 * alignedCount) / (answer.tokens.length + reference.tokens.length),
  };
}
