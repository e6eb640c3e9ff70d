import { rollup } from 'd3-array';

import type { EnglishModel } from '../model/loadEnglishModel';
import { describeForm } from '../text/describeForm';
import type { Token } from '../text/Token';
import type { AnalyzedEssay } from './analyzeEssay';
import { isContentWord } from './essayFeatures';

/** A word this frequent in the training text says more about grammar than about the topic. */
const MIN_PATTERN_WORD_COUNT = 1200;

function listRuns(symbols: string[], length: number): string[] {
  return symbols.slice(length - 1).map((_, index) => symbols.slice(index, index + length).join(' '));
}

/** Weighs each distinct pattern by the logarithm of its count, and scales the weights to unit length. */
function weighPatterns(prefix: string, patterns: string[]): [string, number][] {
  const weights = rollup(
    patterns,
    ({ length }) => 1 + Math.log(length),
    (pattern) => pattern,
  );
  const norm = Math.hypot(...weights.values());
  return [...weights].map(([pattern, weight]) => [`${prefix}:${pattern}`, weight / norm]);
}

/** Sparse features: words, pairs of words, and runs of function words and word forms. */
export function countPatterns({ sentences }: AnalyzedEssay, { lexicon }: EnglishModel): Map<string, number> {
  const abstractToken = (token: Token) =>
    isContentWord(token) || lexicon.getCount(token.word) < MIN_PATTERN_WORD_COUNT
      ? describeForm(token)
      : token.word;
  const skeletons = sentences.map(({ tokens }) => ['^', ...tokens.map(abstractToken)]);
  return new Map([
    ...weighPatterns(
      'word',
      sentences.flatMap(({ tokens }) =>
        tokens.filter(({ isRespelled }) => !isRespelled).map(({ word }) => word),
      ),
    ),
    ...weighPatterns(
      'pair',
      sentences.flatMap(({ words }) => listRuns(words, 2)),
    ),
    ...weighPatterns(
      'form',
      skeletons.flatMap((symbols) => [...listRuns(symbols, 2), ...listRuns(symbols, 3)]),
    ),
  ]);
}
