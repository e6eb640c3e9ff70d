import { alignPrompt } from '@/functions/src/speaking/engine/alignment/alignPrompt';
import type { PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import { Posteriorgram, STATE_COUNT } from '@/functions/src/speaking/engine/Posteriorgram';
import {
  type MeasuredUtterance,
  measureUtterance,
} from '@/functions/src/speaking/engine/scoring/measurements';
import { isScorable } from '@/functions/src/speaking/engine/scoring/rateUtterance';

import type { Clip } from '../corpus';
import { PHONE_ERROR_KINDS, simulatePhoneError } from '../phoneErrors';
import {
  type ChangedPrompt,
  findPerfectWordIndices,
  insertWord,
  isKnownWord,
  pickOtherClip,
  substituteWord,
} from '../promptErrors';
import type { Random } from '../random';

/** On the experts' scale, 0 is a missed word and 0.1–0.3 is another or an unintelligible word. */
const OMITTED_WORD_RATING = 0;
const SUBSTITUTED_WORD_RATING = 0.2;
const MAX_EXCERPT_WORD_COUNT = 3;

/** Targets are indexed like the scorable words of the utterance. A null target is not trained on. */
export interface LabeledUtterance {
  utterance: MeasuredUtterance;
  phoneTargets?: (number | null)[][];
  wordTargets?: (number | null)[];
  sentenceTargets?: Pick<Clip, 'total' | 'accuracy' | 'fluency'>;
  matchTarget?: 0 | 1;
}

/** Returns the expert-rated reading of `clip` and readings with simulated errors. */
export function createLabeledUtterances(
  clip: Clip,
  clips: readonly Clip[],
  random: Random,
): LabeledUtterance[] {
  const rated = labelWithExpertRatings(clip);
  const wordError =
    random.pickIndex(3) === 0
      ? labelWordError(clip, insertWord(clip, clips, random), OMITTED_WORD_RATING)
      : labelWordError(clip, substituteWord(clip, clips, random), SUBSTITUTED_WORD_RATING);
  const otherPrompt = pickOtherClip(clip, clips, random).prompt;
  return [
    rated,
    wordError,
    labelPhoneErrors(clip, random),
    { utterance: measurePrompt(clip.posteriorgram, otherPrompt), matchTarget: 0 },
    ...labelExcerpts(clip, rated.utterance, otherPrompt, random),
  ];
}

function measurePrompt(posteriorgram: Posteriorgram, prompt: PromptWord[]): MeasuredUtterance {
  return measureUtterance(posteriorgram, alignPrompt(posteriorgram, prompt));
}

function labelWithExpertRatings(clip: Clip): LabeledUtterance {
  const utterance = measurePrompt(clip.posteriorgram, clip.prompt);
  const ratedWords = clip.words.filter((_, index) => clip.prompt[index]?.pronunciations.length);
  // The corpus's phones can differ in number from the dictionary's, so they are paired by relative position.
  const phoneTargets = utterance.words.filter(isScorable).map(({ phones }, wordIndex) => {
    const ratings = ratedWords[wordIndex]?.phoneAccuracy ?? [];
    return phones.map(
      (_, index) => ratings[Math.floor(((index + 0.5) * ratings.length) / phones.length)] ?? null,
    );
  });
  const wordTargets = ratedWords.map((word) => word.accuracy);
  return { utterance, phoneTargets, wordTargets, sentenceTargets: clip, matchTarget: 1 };
}

function labelWordError(clip: Clip, { prompt, wordIndex }: ChangedPrompt, rating: number): LabeledUtterance {
  const wordTargets = prompt.flatMap((word, index) =>
    isKnownWord(word) ? [index === wordIndex ? rating : null] : [],
  );
  return { utterance: measurePrompt(clip.posteriorgram, prompt), wordTargets };
}

/** Changes one phone in every second word that the experts rated perfect. */
function labelPhoneErrors(clip: Clip, random: Random): LabeledUtterance {
  const parity = random.pickIndex(2);
  const changedIndices = findPerfectWordIndices(clip).filter((index) => index % 2 === parity);
  const changes = clip.prompt.map((word, index) => {
    const kind = random.pickItem(PHONE_ERROR_KINDS);
    const error = changedIndices.includes(index) ? simulatePhoneError(word, kind, random) : null;
    return error ?? { word, phoneIndex: null };
  });
  const phoneTargets = changes
    .filter(({ word }) => isKnownWord(word))
    .map(({ word, phoneIndex }) =>
      (word.pronunciations[0] ?? []).map((_, index) => (index === phoneIndex ? 0 : null)),
    );
  return {
    utterance: measurePrompt(
      clip.posteriorgram,
      changes.map(({ word }) => word),
    ),
    phoneTargets,
  };
}

/** Cuts a few words out of `clip`, because the corpus has no prompts as short as a word or a reply. */
function labelExcerpts(
  clip: Clip,
  utterance: MeasuredUtterance,
  otherPrompt: PromptWord[],
  random: Random,
): LabeledUtterance[] {
  const wordCount = 1 + random.pickIndex(MAX_EXCERPT_WORD_COUNT);
  const startIndex = random.pickIndex(clip.prompt.length);
  const words = utterance.words.slice(startIndex, startIndex + wordCount);
  const [startFrame, endFrame] = [words[0]?.startFrame ?? 0, words.at(-1)?.endFrame ?? 0];
  const prompt = clip.prompt.slice(startIndex, startIndex + wordCount);
  const wrongPrompt = otherPrompt.slice(-wordCount);
  if (startFrame === endFrame || ![...prompt, ...wrongPrompt].every(isKnownWord)) return [];

  const excerpt = new Posteriorgram(
    clip.posteriorgram.posteriors.subarray(startFrame * STATE_COUNT, endFrame * STATE_COUNT),
  );
  return [
    { utterance: measurePrompt(excerpt, prompt), matchTarget: 1 },
    { utterance: measurePrompt(excerpt, wrongPrompt), matchTarget: 0 },
    { utterance: measurePrompt(clip.posteriorgram, wrongPrompt), matchTarget: 0 },
  ];
}
