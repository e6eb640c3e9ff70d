import type { WritingError } from '@/domain/writing/writingError';

import type { EnglishModel } from '../model/loadEnglishModel';
import type { Sentence } from '../text/analyzeText';
import { createWritingError, removeOverlaps } from './createWritingError';
import { RULES } from './allRules';

/** Runs every rule over the analysed `sentences` of `text`. */
export function findErrors(text: string, sentences: Sentence[], model: EnglishModel): WritingError[] {
  return sentences.flatMap((sentence) => {
    const errors = RULES.flatMap((rule) =>
      rule.find(sentence, model).map((finding) => createWritingError(text, rule, finding)),
    );
    return removeOverlaps(errors.filter(({ original, fix }) => original !== fix));
  });
}
