import { createSpeechEngine } from '@/functions/src/speaking/engine/createSpeechEngine';
import { normalizeWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';

import { createSpeakerFolds } from './corpus';
import { type Observation, summarizeObservations } from './evaluation/metrics';
import { observeNoise } from './evaluation/observeNoise';
import { observeAgreement, observeErrorDetection } from './evaluation/observeSentence';
import { observeWordMode } from './evaluation/observeWordMode';
import { loadCorpusFromArguments } from './loadCorpusFromArguments';
import { createRandom } from './random';
import { trainScoringModel } from './training/trainScoringModel';

const FOLD_COUNT = 5;
/** Word mode needs new posteriors for each excerpt, so it samples the clips. */
const WORD_MODE_CLIP_INTERVAL = 2;

/** Prints the figures of docs/speaking-tutor.md. Each clip is scored by weights trained without its speaker. */
async function printEvaluation(): Promise<void> {
  const { clips, recognizer } = await loadCorpusFromArguments();
  const vocabulary = [
    ...new Map(clips.flatMap((clip) => clip.prompt).map((word) => [normalizeWord(word.text), word])).values(),
  ];
  const random = createRandom('evaluation');

  const observations = createSpeakerFolds(clips, FOLD_COUNT).flatMap(
    ({ trainingClips, testClips }, foldIndex): Observation[] => {
      console.error(`Fold ${foldIndex + 1} of ${FOLD_COUNT}`);
      const scoringModel = trainScoringModel(trainingClips);
      return testClips.flatMap((clip, clipIndex) => [
        ...observeAgreement(clip, scoringModel),
        ...observeErrorDetection(clip, testClips, scoringModel, random),
        ...(clipIndex % WORD_MODE_CLIP_INTERVAL === 0
          ? observeWordMode(clip, vocabulary, { ...recognizer, scoringModel }, random)
          : []),
      ]);
    },
  );
  console.table(
    summarizeObservations([...observations, ...(await observeNoise(createSpeechEngine(recognizer)))]),
  );
}

void printEvaluation();
