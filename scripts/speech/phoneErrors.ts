import { type Phone, phoneSchema } from '@/domain/speaking/phone';
import { getConfusablePhones } from '@/functions/src/speaking/engine/lexicon/confusablePhones';
import type { PromptWord } from '@/functions/src/speaking/engine/lexicon/parsePrompt';
import {
  formatPhones,
  type Pronunciation,
  type StressedPhone,
} from '@/functions/src/speaking/engine/lexicon/pronunciations';

import type { Random } from './random';

// Changing the expected phones of a correctly spoken word simulates a mispronunciation at a known position.

const VOWELS = phoneSchema.options.filter((phone) => /^[AEIOU]/.test(phone));
const CONSONANTS = phoneSchema.options.filter((phone) => !VOWELS.includes(phone));

export const PHONE_ERROR_KINDS = ['substitution', 'confusion', 'omission', 'insertion'] as const;

interface PhoneError {
  word: PromptWord;
  /** The phone of `word` that the recording does not match. */
  phoneIndex: number;
}

/** Returns `word` with one phone changed, or null when the change is impossible or still correct. */
export function simulatePhoneError(
  word: PromptWord,
  kind: (typeof PHONE_ERROR_KINDS)[number],
  random: Random,
): PhoneError | null {
  const spoken = random.pickItem(word.pronunciations);
  const change = PHONE_CHANGES[kind](spoken, random);
  if (change === null || word.pronunciations.map(formatPhones).includes(formatPhones(change.expected)))
    return null;
  return { word: { ...word, pronunciations: [change.expected] }, phoneIndex: change.phoneIndex };
}

type PhoneChange = (
  spoken: Pronunciation,
  random: Random,
) => { expected: Pronunciation; phoneIndex: number } | null;

function createReplacement(getCandidates: (phone: StressedPhone) => Phone[]): PhoneChange {
  return (spoken, random) => {
    const options = spoken.flatMap((original, phoneIndex) =>
      getCandidates(original).map((phone) => ({
        expected: spoken.with(phoneIndex, { ...original, phone }),
        phoneIndex,
      })),
    );
    return options.length > 0 ? random.pickItem(options) : null;
  };
}

const PHONE_CHANGES: Record<(typeof PHONE_ERROR_KINDS)[number], PhoneChange> = {
  substitution: createReplacement(({ stress }) => (stress === null ? CONSONANTS : VOWELS)),
  confusion: createReplacement(getConfusablePhones),
  // The speaker omitted a consonant that the prompt has.
  omission: (spoken, random) => {
    const phoneIndex = random.pickIndex(spoken.length + 1);
    return {
      expected: spoken.toSpliced(phoneIndex, 0, { phone: random.pickItem(CONSONANTS), stress: null }),
      phoneIndex,
    };
  },
  // The speaker added a phone before or after the word.
  insertion: (spoken, random) => {
    if (spoken.length < 3) return null;
    return random.pickItem([
      { expected: spoken.slice(1), phoneIndex: 0 },
      { expected: spoken.slice(0, -1), phoneIndex: spoken.length - 2 },
    ]);
  },
};
