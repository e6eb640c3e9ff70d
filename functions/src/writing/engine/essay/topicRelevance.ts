import { rollup, sum } from 'd3-array';

import type { EnglishModel } from '../model/loadEnglishModel';
import { analyzeText } from '../text/analyzeText';
import { stemWord } from '../text/stemWord';
import type { Token } from '../text/Token';
import { hasTag } from '../text/tokenQueries';
import { createWordSet } from '../text/wordClasses';

/** Words with which a prompt gives instructions, as opposed to naming its topic. */
const INSTRUCTION_WORDS = createWordSet(`
  write essay paragraph composition describe explain discuss word least reason example support opinion
  agree disagree detail specific give use tell think topic statement answer include be have do`);
/** The assumed share of essays that contain a stem too rare to be stored. */
export const RARE_STEM_SHARE = 0.004;

export function listTopicStems(tokens: readonly Token[]): string[] {
  return tokens
    .filter((token) => hasTag(token, 'NOUN', 'PROPN', 'VERB', 'ADJ') && !INSTRUCTION_WORDS.has(token.lemma))
    .map(stemWord);
}

export function findPromptStems(promptText: string, model: EnglishModel): string[] {
  const tokens = analyzeText(promptText.toLowerCase().replaceAll('-', ' '), model).flatMap(
    (sentence) => sentence.tokens,
  );
  return [...new Set(listTopicStems(tokens))];
}

/** Sums the prompt's stems that occur in the essay, each weighted by its rarity and its number of uses. */
export function computeRelevance(
  promptStems: string[],
  words: readonly Token[],
  stemShares: ReadonlyMap<string, number>,
): number {
  const counts = rollup(words, ({ length }) => length, stemWord);
  return sum(
    promptStems,
    (stem) => -Math.log(stemShares.get(stem) ?? RARE_STEM_SHARE) * Math.log2(1 + (counts.get(stem) ?? 0)),
  );
}
