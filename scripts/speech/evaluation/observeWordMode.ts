import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { alignPrompt, type Segment } from '@/functions/src/speaking/engine/alignment/alignPrompt';
import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import type { Recording } from '@/functions/src/speaking/engine/audio/Recording';
import type { PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import { formatPhones, type Pronunciation } from '@/functions/src/speaking/engine/lexicon/pronunciations';
import { FRAME_DURATION_MS } from '@/functions/src/speaking/engine/Posteriorgram';
import type { Recognizer } from '@/functions/src/speaking/engine/Recognizer';
import { scoreWord } from '@/functions/src/speaking/engine/scoring/assessPosteriorgram';

import { type Clip, decodeAudio } from '../corpus';
import { PHONE_ERROR_KINDS, simulatePhoneError } from '../phoneErrors';
import { findPerfectWordIndices } from '../promptErrors';
import type { Random } from '../random';
import type { Observation } from './metrics';

const SAMPLES_PER_FRAME = (SAMPLE_RATE * FRAME_DURATION_MS) / 1000;
/** A word spoken alone lasts at least this long (360 ms); shorter ones are reduced by their neighbors. */
const MIN_WORD_FRAME_COUNT = 12;
const PADDING_FRAME_COUNT = 10;

type PairTest = (spoken: Pronunciation, other: Pronunciation) => boolean;

const NEIGHBOR_TESTS: Record<string, PairTest> = {
  'one other phone': hasOneOtherPhone,
  'one phone more': hasOnePhoneMore,
  'one phone less': (spoken, other) => hasOnePhoneMore(other, spoken),
};

/** Cuts a word that the experts rated perfect out of `clip`, and scores it as itself and as a neighbor. */
export function observeWordMode(
  clip: Clip,
  vocabulary: readonly PromptWord[],
  recognizer: Recognizer,
  random: Random,
): Observation[] {
  const { words } = alignPrompt(clip.posteriorgram, clip.prompt);
  const candidates = findPerfectWordIndices(clip).flatMap((index) => {
    const [word, segment] = [clip.prompt[index], words[index]];
    return word && segment && segment.endFrame - segment.startFrame >= MIN_WORD_FRAME_COUNT
      ? { word, segment }
      : [];
  });
  if (candidates.length === 0) return [];
  const { word, segment } = random.pickItem(candidates);
  const posteriorgram = recognizer.computePosteriorgram(cutWord(decodeAudio(clip.audioPath), segment), [
    [word],
  ]);
  const isPassed = (promptWord: PromptWord) => {
    const result = scoreWord(posteriorgram, [promptWord], recognizer.scoringModel);
    return result.status === 'scored' && result.assessment.score >= PASSING_SCORE;
  };
  return [
    { name: 'Word mode: the right word passes', isTrue: isPassed(word) },
    ...Object.entries(NEIGHBOR_TESTS).flatMap(([kind, isNeighbor]) => {
      const neighbors = listNeighbors(word, vocabulary, isNeighbor);
      if (neighbors.length === 0) return [];
      return { name: `Word mode: a word with ${kind} passes`, isTrue: isPassed(random.pickItem(neighbors)) };
    }),
    ...PHONE_ERROR_KINDS.flatMap((kind) => {
      const error = simulatePhoneError(word, kind, random);
      return error ? { name: `Word mode: a phone ${kind} passes`, isTrue: isPassed(error.word) } : [];
    }),
  ];
}

/** Surrounds the word with the room noise from the start of the recording. */
function cutWord({ samples }: Recording, { startFrame, endFrame }: Segment): Recording {
  const padding = samples.subarray(0, PADDING_FRAME_COUNT * SAMPLES_PER_FRAME);
  const word = samples.subarray(startFrame * SAMPLES_PER_FRAME, endFrame * SAMPLES_PER_FRAME);
  const cutSamples = Int16Array.from([...padding, ...word, ...padding]);
  return { samples: cutSamples, durationSec: cutSamples.length / SAMPLE_RATE };
}

function hasOneOtherPhone(spoken: Pronunciation, other: Pronunciation): boolean {
  const differences = spoken.filter(({ phone }, index) => phone !== other[index]?.phone);
  return spoken.length === other.length && differences.length === 1;
}

function hasOnePhoneMore(spoken: Pronunciation, other: Pronunciation): boolean {
  return (
    other.length === spoken.length + 1 &&
    other.some((_, index) => formatPhones(other.toSpliced(index, 1)) === formatPhones(spoken))
  );
}

/** Returns the words of `vocabulary` that pass `isNeighbor` and share no pronunciation with `word`. */
function listNeighbors(word: PromptWord, vocabulary: readonly PromptWord[], isNeighbor: PairTest) {
  const hasPair = (otherWord: PromptWord, test: PairTest) =>
    word.pronunciations.some((spoken) => otherWord.pronunciations.some((other) => test(spoken, other)));
  const isSame: PairTest = (spoken, other) => formatPhones(spoken) === formatPhones(other);
  return vocabulary.filter((otherWord) => hasPair(otherWord, isNeighbor) && !hasPair(otherWord, isSame));
}
