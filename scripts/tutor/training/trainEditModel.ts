import { shuffler } from 'd3-array';
import { randomLcg } from 'd3-random';

import { createFeatureExtractor } from '@/functions/src/writing/engine/grammar/editFeatures';
import { KEEP_LABEL, type EditModel } from '@/functions/src/writing/engine/model/EditClassifier';
import type { AnalysisModel } from '@/functions/src/writing/engine/model/loadEnglishModel';
import { analyzeText } from '@/functions/src/writing/engine/text/analyzeText';
import { tokenize } from '@/functions/src/writing/engine/text/tokenize';

import { fitEditNetwork, type EditSamples } from './fitEditNetwork';
import { simulateErrors } from './simulateErrors';

const SIMULATIONS_PER_SENTENCE = 2;
/** The share of the correct tokens that become samples. Every error becomes one. */
const KEEP_SAMPLE_SHARE = 0.25;
const FEATURE_COUNT = 60_000;
const FEATURE_SELECTION_LINE_COUNT = 50_000;
/** An upper bound on the features of all samples together. */
const MAX_FEATURE_ID_COUNT = 250_000_000;

interface LabeledToken {
  features: string[];
  label: string;
}

function* generateLabeledTokens(
  lines: string[],
  model: AnalysisModel,
  random: () => number,
): Generator<LabeledToken> {
  for (const line of lines) {
    for (const original of analyzeText(line, model)) {
      for (let simulation = 0; simulation < SIMULATIONS_PER_SENTENCE; simulation += 1) {
        const { text, labelsByOffset } = simulateErrors(original, random);
        for (const sentence of analyzeText(text, model)) {
          const listFeatures = createFeatureExtractor(sentence, model.lexicon);
          for (const token of sentence.tokens) {
            const label = labelsByOffset.get(token.start);
            if (token.isRespelled || (!label && random() >= KEEP_SAMPLE_SHARE)) continue;
            yield { features: listFeatures(token), label: label ?? KEEP_LABEL };
          }
        }
      }
    }
  }
}

function selectFrequentFeatures(tokens: Iterable<LabeledToken>): string[] {
  const counts = new Map<string, number>();
  for (const { features } of tokens) {
    for (const feature of features) counts.set(feature, (counts.get(feature) ?? 0) + 1);
  }
  return [...counts]
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, FEATURE_COUNT)
    .map(([feature]) => feature);
}

function encodeSamples(
  tokens: Iterable<LabeledToken>,
  features: string[],
): EditSamples & { labels: string[] } {
  const idsByFeature = new Map(features.map((feature, featureId) => [feature, featureId]));
  const featureIds = new Uint16Array(MAX_FEATURE_ID_COUNT);
  const [labels, offsets, labelIds] = [[KEEP_LABEL], [0], [] as number[]];
  let offset = 0;
  for (const token of tokens) {
    for (const feature of token.features) {
      const featureId = idsByFeature.get(feature);
      if (featureId !== undefined) featureIds[offset++] = featureId;
    }
    if (!labels.includes(token.label)) labels.push(token.label);
    labelIds.push(labels.indexOf(token.label));
    offsets.push(offset);
  }
  if (offset > MAX_FEATURE_ID_COUNT) {
    throw new Error(
      `The samples have ${offset} feature ids; MAX_FEATURE_ID_COUNT is ${MAX_FEATURE_ID_COUNT}.`,
    );
  }
  return { featureIds, offsets, labelIds, labels };
}

/** Trains the edit classifier to undo simulated errors in `lines`. */
export function trainEditModel(lines: string[], model: AnalysisModel): EditModel {
  const random = randomLcg(1);
  // A sentence with a misspelling is likely to have other errors, which would be labelled as correct.
  const hasMisspelling = (line: string) =>
    tokenize(line).some(({ text, word }) => /^[a-z]+$/.test(text) && !model.speller.isKnown(word));
  const correctLines = shuffler(random)(lines.filter((line) => !hasMisspelling(line)));

  const features = selectFrequentFeatures(
    generateLabeledTokens(correctLines.slice(0, FEATURE_SELECTION_LINE_COUNT), model, random),
  );
  const { labels, ...samples } = encodeSamples(generateLabeledTokens(correctLines, model, random), features);
  const network = fitEditNetwork(
    samples,
    { featureCount: features.length, labelCount: labels.length },
    random,
  );
  // Undoes the subsampling, so that the odds are those of the simulated text.
  network.outputBiases[0] = (network.outputBiases[0] ?? 0) - Math.log(KEEP_SAMPLE_SHARE);
  return { ...network, features, labels };
}
