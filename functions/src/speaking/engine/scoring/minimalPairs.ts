import type { Phone } from '@/domain/speaking/phone';

import { type Alignment, alignPrompt } from '../alignment/alignPrompt';
import { getConfusablePhones } from '../lexicon/confusablePhones';
import { isDictionaryWord } from '../lexicon/isDictionaryWord';
import type { PromptWord } from '../lexicon/parsePrompt';
import type { Posteriorgram } from '../Posteriorgram';

export interface MinimalPair {
  wordIndex: number;
  phoneIndex: number;
  otherPhone: Phone;
  /** How much better the recording aligns with `otherPhone` than with the expected phone. */
  logRatio: number;
}

/** Aligns the prompt again for each confusable phone that would make another word, as S makes "sink" of "think". */
export function measureMinimalPairs(
  posteriorgram: Posteriorgram,
  prompt: readonly PromptWord[],
  alignment: Alignment,
): MinimalPair[] {
  return alignment.words.flatMap(({ text, phones }, wordIndex) =>
    phones.flatMap((phone, phoneIndex) =>
      getConfusablePhones(phone).flatMap((otherPhone) => {
        const pronunciation = phones.with(phoneIndex, { ...phone, phone: otherPhone });
        if (!isDictionaryWord(pronunciation)) return [];
        const { logScore } = alignPrompt(
          posteriorgram,
          prompt.with(wordIndex, { text, pronunciations: [pronunciation] }),
        );
        return { wordIndex, phoneIndex, otherPhone, logRatio: logScore - alignment.logScore };
      }),
    ),
  );
}
