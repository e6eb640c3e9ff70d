import { phoneSchema } from '@/domain/speaking/phone';
import {
  extractPhoneFeatures,
  getConfusionInput,
} from '@/functions/src/speaking/engine/scoring/phoneFeatures';
import { isScorable, ratePhones, rateWords } from '@/functions/src/speaking/engine/scoring/rateUtterance';
import type { PhoneProfile, ScoringModel } from '@/functions/src/speaking/engine/scoring/ScoringModel';
import {
  extractMatchFeatures,
  extractSentenceFeatures,
} from '@/functions/src/speaking/engine/scoring/sentenceFeatures';
import { extractWordFeatures } from '@/functions/src/speaking/engine/scoring/wordFeatures';
import { computeMean } from '@/functions/src/speaking/engine/statistics';

import type { Clip } from '../corpus';
import { createRandom } from '../random';
import { fitLinearModel } from './fitLinearModel';
import { fitRegressor, type RegressorOptions } from './fitRegressor';
import { createLabeledUtterances, type LabeledUtterance } from './labeledUtterances';

const CONFUSION_PENALTY = 3;
const PHONE_OPTIONS: RegressorOptions = {
  linearPenalty: 1,
  treeCount: 80,
  depth: 5,
  learningRate: 0.15,
  leafPenalty: 50,
};
const WORD_OPTIONS: RegressorOptions = {
  linearPenalty: 3,
  treeCount: 100,
  depth: 4,
  learningRate: 0.08,
  leafPenalty: 50,
};
const SENTENCE_OPTIONS: RegressorOptions = {
  linearPenalty: 1,
  treeCount: 40,
  depth: 3,
  learningRate: 0.05,
  leafPenalty: 50,
};
const MATCH_OPTIONS: RegressorOptions = {
  linearPenalty: 3,
  treeCount: 100,
  depth: 4,
  learningRate: 0.15,
  leafPenalty: 20,
};

/** Trains each stage on the output of the previous one. The result depends only on `clips`. */
export function trainScoringModel(clips: readonly Clip[]): ScoringModel {
  const random = createRandom('training');
  const samples = clips.flatMap((clip) => createLabeledUtterances(clip, clips, random));

  const phoneProfiles = fitPhoneProfiles(samples);
  const phoneExamples = pairPhones(samples, (word) => extractPhoneFeatures(word, phoneProfiles));
  const phone = fitRegressor(phoneExamples, PHONE_OPTIONS);

  const phoneRatedSamples = samples.map((sample) => ({
    ...sample,
    words: ratePhones(sample.utterance, { phoneProfiles, phone }),
  }));
  const wordExamples = phoneRatedSamples.flatMap(({ words, wordTargets }) =>
    pairWithTargets(extractWordFeatures(words), wordTargets),
  );
  const word = fitRegressor(wordExamples, WORD_OPTIONS);

  const ratedSamples = phoneRatedSamples.map((sample) => ({
    ...sample,
    words: rateWords(sample.words, word),
  }));
  const fitSentenceRegressor = (criterion: 'total' | 'accuracy' | 'fluency') =>
    fitRegressor(
      ratedSamples.flatMap(({ utterance, words, sentenceTargets }) =>
        sentenceTargets
          ? { features: extractSentenceFeatures(utterance, words), target: sentenceTargets[criterion] }
          : [],
      ),
      SENTENCE_OPTIONS,
    );
  const matchExamples = ratedSamples.flatMap(({ utterance, words, matchTarget }) =>
    matchTarget === undefined
      ? []
      : { features: extractMatchFeatures(utterance, words), target: matchTarget },
  );
  return {
    phoneProfiles,
    phone,
    word,
    total: fitSentenceRegressor('total'),
    accuracy: fitSentenceRegressor('accuracy'),
    fluency: fitSentenceRegressor('fluency'),
    match: fitRegressor(matchExamples, MATCH_OPTIONS),
  };
}

function pairWithTargets<Input>(inputs: Input[], targets: (number | null)[] = []) {
  return inputs.flatMap((features, index) => {
    const target = targets[index] ?? null;
    return target === null ? [] : { features, target };
  });
}

/** Pairs every labeled phone's target with the input that `getInputs` returns for it. */
function pairPhones<Input>(
  samples: LabeledUtterance[],
  getInputs: (word: LabeledUtterance['utterance']['words'][number]) => Input[],
) {
  return samples.flatMap(({ utterance, phoneTargets }) =>
    phoneTargets
      ? utterance.words
          .filter(isScorable)
          .flatMap((word, index) => pairWithTargets(getInputs(word), phoneTargets[index]))
      : [],
  );
}

function fitPhoneProfiles(samples: LabeledUtterance[]): Record<string, PhoneProfile> {
  const allExamples = pairPhones(samples, (word) => word.phones);
  const entries = phoneSchema.options.map((phone) => {
    const examples = allExamples.filter(({ features }) => features.phone === phone);
    const acceptedPhones = examples.filter(({ target }) => target === 1).map(({ features }) => features);
    const profile: PhoneProfile = {
      meanLogPosterior: computeMean(acceptedPhones.map(({ meanLogPosterior }) => meanLogPosterior)),
      meanLogFrameCount: computeMean(acceptedPhones.map(({ frameCount }) => Math.log1p(frameCount))),
      confusion: fitLinearModel(
        examples.map(({ features }) => getConfusionInput(features)),
        examples.map(({ target }) => target),
        CONFUSION_PENALTY,
      ),
    };
    return [phone, profile] as const;
  });
  return Object.fromEntries(entries);
}
