import { mean, pairs } from 'd3-array';

import { SENTENCE_BOUNDARY, type LanguageModel } from '../model/LanguageModel';
import type { Token } from '../text/Token';
import { hasTag } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';
import type { Alignment, Difference, Translation } from './alignSentences';
import { PARALLEL_SIMILARITY, type Comparison, type Mismatch } from './compareMeaning';

const MIN_USAGE_GAIN = 4.5;
const MIN_WORD_ORDER_GAIN_PER_WORD = 1;
/** Adverbs that can end a sentence, wherever a reference has them. */
const MOVABLE_ADVERBS = createWordSet(
  'already yet now today yesterday tomorrow recently sometimes soon again',
);

const listWords = (tokens: Token[]) => tokens.map(({ word }) => word);

/** Whether the two sides differ only in inflection, articles, prepositions and auxiliaries. */
function isGrammatical({ removed, added }: Difference): boolean {
  const listLemmas = (tokens: Token[]) =>
    tokens
      .filter((token) => !hasTag(token, 'DET', 'ADP', 'PART', 'AUX'))
      .map(({ verb, noun, word }) => verb?.base ?? noun?.singular ?? word)
      .join(' ');
  const swapsDeterminers = hasTag(removed[0], 'DET') && hasTag(added[0], 'DET');
  const isEitherPreposition = removed[0]?.word === 'at' && added[0]?.word === 'in';
  return (
    !swapsDeterminers &&
    !isEitherPreposition &&
    removed.length <= 2 &&
    added.length <= 2 &&
    listLemmas(removed) === listLemmas(added)
  );
}

function isAttested(
  { removed, before, after }: Difference,
  references: Translation[],
  languageModel: LanguageModel,
): boolean {
  const words = listWords([before, ...removed, after].filter((token) => token !== undefined));
  const isInReference = references.some(({ tokens }) =>
    ` ${listWords(tokens).join(' ')} `.includes(` ${words.join(' ')} `),
  );
  return isInReference || (words.length === 3 && languageModel.getCount(...words) > 0);
}

function computeMeanLogProbability({ tokens }: Translation, languageModel: LanguageModel): number {
  return (
    mean(
      languageModel.listLogProbabilities([SENTENCE_BOUNDARY, SENTENCE_BOUNDARY, ...listWords(tokens), '.']),
    ) ?? 0
  );
}

/** Grammar errors that only the reference reveals: the learner's wording differs, and is far less probable. */
export function findUsageMismatches(
  { answer, references }: Comparison,
  { reference, differences, similarity }: Alignment,
  languageModel: LanguageModel,
): Mismatch[] {
  const sortWords = ({ tokens }: Translation) => listWords(tokens).sort().join(' ');
  if (sortWords(answer) === sortWords(reference)) {
    const joinFixedWords = ({ tokens }: Translation) =>
      listWords(tokens)
        .filter((word) => !MOVABLE_ADVERBS.has(word))
        .join(' ');
    const endsWithAdverb = MOVABLE_ADVERBS.has(answer.tokens.at(-1)?.word ?? '');
    if (endsWithAdverb && joinFixedWords(answer) === joinFixedWords(reference)) return [];
    const gain =
      computeMeanLogProbability(reference, languageModel) - computeMeanLogProbability(answer, languageModel);
    const hasUnseenPair = pairs(listWords(answer.tokens)).some(
      (pair) => languageModel.getCount(...pair) === 0,
    );
    return hasUnseenPair && gain >= MIN_WORD_ORDER_GAIN_PER_WORD
      ? differences.map((difference) => ({ kind: 'wordOrder', difference }))
      : [];
  }
  if (similarity < PARALLEL_SIMILARITY) return [];

  const words = [...listWords(answer.tokens), '.'];
  return differences
    .filter((difference) => {
      if (!isGrammatical(difference) || isAttested(difference, references, languageModel)) return false;
      const start = difference.before ? answer.tokens.indexOf(difference.before) + 1 : 0;
      const score = (tokens: Token[]) =>
        languageModel.scoreReplacement(words, start, start + difference.removed.length, listWords(tokens));
      // A shorter wording is more probable for its length alone.
      const lengthBias = 3 * Math.max(0, difference.removed.length - difference.added.length);
      return score(difference.added) - score(difference.removed) - lengthBias >= MIN_USAGE_GAIN;
    })
    .map((difference) => ({ kind: 'usage', difference }));
}
