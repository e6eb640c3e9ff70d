import { PASSING_SCORE } from '@/domain/speaking/assessment';
import { alignPrompt, type Segment } from '@/functions/src/speaking/engine/alignment/alignPrompt';
import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import type { Recording } from '@/functions/src/speaking/engine/audio/Recording';
import type { PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import type { Pronunciation } from '@/functions/src/speaking/engine/lexicon/pronunciations';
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
  const neighbors = vocabulary.filter((other) => isOnePhoneAway(word, other));
  if (neighbors.length === 0) return [];

  const posteriorgram = recognizer.computePosteriorgram(cutWord(decodeAudio(clip.audioPath), segment), [
    [word],
  ]);
  const isPassed = (promptWord: PromptWord) => {
    const result = scoreWord(posteriorgram, [promptWord], recognizer.scoringModel);
    return result.status === 'scored' && result.assessment.score >= PASSING_SCORE;
  };
  return [
    { name: 'Word mode: the right word passes', isTrue: isPassed(word) },
    { name: 'Word mode: a word one phone away passes', isTrue: isPassed(random.pickItem(neighbors)) },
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

/** Whether the closest pronunciations of the two words differ by the substitution of exactly one phone. */
function isOnePhoneAway(word: PromptWord, otherWord: PromptWord): boolean {
  const countDifferences = (first: Pronunciation, second: Pronunciation) =>
    first.length === second.length
      ? first.filter(({ phone }, index) => phone !== second[index]?.phone).length
      : Infinity;
  const differenceCounts = word.pronunciations.flatMap((first) =>
    otherWord.pronunciations.map((second) => countDifferences(first, second)),
  );
  return Math.min(...differenceCounts) === 1;
}
