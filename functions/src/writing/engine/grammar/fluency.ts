import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import type { Finding } from './Rule';

/** How much more probable the sentence becomes with `finding` applied, as a natural logarithm. */
export function computeFluencyGain(
  finding: Finding,
  { words }: Sentence,
  { languageModel }: EnglishModel,
): number {
  const [start, end] = [finding.first.index, finding.last.index + 1];
  const replacementWords = finding.replacement.toLowerCase().split(' ').filter(Boolean);
  return (
    languageModel.scoreReplacement(words, start, end, replacementWords) -
    languageModel.scoreReplacement(words, start, end, words.slice(start, end))
  );
}

/** The most probable of `candidates`, or null when its fluency gain is below `minGain`. */
export function selectMostFluent(
  candidates: Finding[],
  sentence: Sentence,
  model: EnglishModel,
  minGain = -Infinity,
): Finding | null {
  const gains = candidates.map((candidate) => computeFluencyGain(candidate, sentence, model));
  const bestGain = Math.max(...gains);
  return bestGain >= minGain ? (candidates[gains.indexOf(bestGain)] ?? null) : null;
}
