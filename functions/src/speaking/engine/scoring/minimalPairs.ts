import { type Phone, phoneSchema } from '@/domain/speaking/phone';

import { type Alignment, alignPrompt } from '../alignment/alignPrompt';
import { getConfusablePhones } from '../lexicon/confusablePhones';
import { isDictionaryWord } from '../lexicon/isDictionaryWord';
import type { PromptWord } from '../lexicon/parsePrompt';
import { formatPhones, type Pronunciation } from '../lexicon/pronunciations';
import { getUnitPhone, type Posteriorgram } from '../Posteriorgram';
import { createRange } from '../statistics';

/** One change to a word's phones. `phoneIndex` is the changed phone, or the one beside an inserted phone. */
export type PhoneEdit = { phoneIndex: number } & (
  | { kind: 'omission'; otherPhone: null }
  | { kind: 'recognized' | 'confusion' | 'innerInsertion' | 'edgeInsertion'; otherPhone: Phone }
);

type Neighbor = PhoneEdit & { pronunciation: Pronunciation };

export type MinimalPair = PhoneEdit & {
  wordIndex: number;
  /** How much better the recording aligns with the edited word than with the expected one. */
  logRatio: number;
};

/** Aligns the prompt again with each dictionary word that is one phone away, as "sink" is from "think". */
export function measureMinimalPairs(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  alignment: Alignment,
): MinimalPair[] {
  const recognizedPhones = recognizePhones(posteriorgram);
  return alignment.words.flatMap(({ text, phones }, wordIndex) =>
    [...listSubstitutions(phones, recognizedPhones), ...listInsertions(phones), ...listOmissions(phones)]
      .filter(({ pronunciation }) => isDictionaryWord(pronunciation))
      .map(({ pronunciation, ...edit }) => {
        const otherPrompt = prompt.with(wordIndex, { text, pronunciations: [pronunciation] });
        const logRatio = alignPrompt(posteriorgram, otherPrompt).logScore - alignment.logScore;
        return { ...edit, wordIndex, logRatio };
      }),
  );
}

/** Returns what the model hears without a prompt: the best phone of each frame, with repeats merged. */
function recognizePhones(posteriorgram: Posteriorgram): Phone[] {
  return createRange(0, posteriorgram.frameCount)
    .map((frame) => posteriorgram.getBestUnit(frame))
    .filter((unit, frame, units) => unit !== units[frame - 1])
    .flatMap((unit) => getUnitPhone(unit) ?? []);
}

/** Lists the confusions of Mandarin speakers, and the substitution that gives exactly `recognizedPhones`. */
function listSubstitutions(phones: Pronunciation, recognizedPhones: Phone[]): Neighbor[] {
  return phones.flatMap((phone, phoneIndex) => {
    // Native speakers also merge unstressed vowels.
    if (phone.stress === 0) return [];
    return phoneSchema.options.flatMap((otherPhone): Neighbor[] => {
      const pronunciation = phones.with(phoneIndex, { ...phone, phone: otherPhone });
      const edit = { phoneIndex, otherPhone, pronunciation };
      if (formatPhones(pronunciation) === recognizedPhones.join(' '))
        return [{ ...edit, kind: 'recognized' }];
      return getConfusablePhones(phone).includes(otherPhone) ? [{ ...edit, kind: 'confusion' }] : [];
    });
  });
}

function listInsertions(phones: Pronunciation): Neighbor[] {
  return createRange(0, phones.length + 1).flatMap((index) =>
    phoneSchema.options.map((otherPhone) => ({
      kind: index === 0 || index === phones.length ? 'edgeInsertion' : 'innerInsertion',
      phoneIndex: Math.max(0, index - 1),
      otherPhone,
      pronunciation: phones.toSpliced(index, 0, { phone: otherPhone, stress: null }),
    })),
  );
}

function listOmissions(phones: Pronunciation): Neighbor[] {
  return phones.flatMap(({ stress }, phoneIndex): Neighbor[] =>
    stress === 0
      ? []
      : [{ kind: 'omission', phoneIndex, otherPhone: null, pronunciation: phones.toSpliced(phoneIndex, 1) }],
  );
}
