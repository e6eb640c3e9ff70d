import { normalizeWord, type PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';

import type { Clip } from './corpus';
import type { Random } from './random';

// Changing the prompt of a recording simulates a reading error whose position is known.

export interface ChangedPrompt {
  prompt: PromptWord[];
  wordIndex: number;
}

export function isKnownWord(word: PromptWord): boolean {
  return word.pronunciations.length > 0;
}

export function findPerfectWordIndices({ prompt, words }: Clip): number[] {
  return prompt.flatMap((word, index) => (isKnownWord(word) && words[index]?.accuracy === 1 ? index : []));
}

/** Picks a word of the corpus that `clip` does not contain. */
function pickOtherWord(clip: Clip, clips: readonly Clip[], random: Random): PromptWord {
  const word = random.pickItem(random.pickItem(clips).prompt);
  const isInClip = clip.prompt.some(({ text }) => normalizeWord(text) === normalizeWord(word.text));
  return isKnownWord(word) && !isInClip ? word : pickOtherWord(clip, clips, random);
}

export function pickOtherClip(clip: Clip, clips: readonly Clip[], random: Random): Clip {
  const otherClip = random.pickItem(clips);
  return otherClip.text === clip.text ? pickOtherClip(clip, clips, random) : otherClip;
}

/** Simulates a speaker who said another word than the prompt's. */
export function substituteWord(clip: Clip, clips: readonly Clip[], random: Random): ChangedPrompt {
  const wordIndex = random.pickIndex(clip.prompt.length);
  return { prompt: clip.prompt.with(wordIndex, pickOtherWord(clip, clips, random)), wordIndex };
}

/** Simulates a speaker who omitted a word of the prompt. */
export function insertWord(clip: Clip, clips: readonly Clip[], random: Random): ChangedPrompt {
  const wordIndex = random.pickIndex(clip.prompt.length + 1);
  return { prompt: clip.prompt.toSpliced(wordIndex, 0, pickOtherWord(clip, clips, random)), wordIndex };
}
