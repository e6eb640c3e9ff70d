import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { identifierSchema } from '@/domain/identifier';
import { SECOND_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

import { countWords } from './countWords';
import { translationGradeSchema } from './translationGrade';
import { vocabularyTipSchema } from './vocabularyTip';
import { MAX_TRANSLATION_LENGTH } from './writingLimits';

/** `users/{uid}/translationAttempts/{id}`. */
export const translationAttemptSchema = translationGradeSchema.extend({
  id: identifierSchema,
  userId: z.string(),
  promptId: identifierSchema,
  sourceZh: z.string(),
  userEn: z.string(),
  tips: z.array(vocabularyTipSchema),
  createdAt: timestampSchema,
});
export type TranslationAttempt = z.infer<typeof translationAttemptSchema>;

/** Returns why `userEn` cannot be submitted, or null if it can. */
export function findTranslationProblem(userEn: string): 'tooLong' | 'noEnglish' | null {
  if (userEn.length > MAX_TRANSLATION_LENGTH) return 'tooLong';
  return countWords(userEn) === 0 ? 'noEnglish' : null;
}

/** Grades a sentence for one quota unit. A repeated `attemptId` returns the stored attempt at no cost. */
export const gradeTranslationCallable = defineCallable({
  name: 'gradeTranslation',
  requestSchema: z.object({
    attemptId: identifierSchema,
    promptId: identifierSchema,
    userEn: z
      .string()
      .refine(
        (userEn) => findTranslationProblem(userEn) === null,
        `userEn needs an English word and at most ${MAX_TRANSLATION_LENGTH} characters.`,
      ),
  }),
  responseSchema: translationAttemptSchema,
  timeoutMs: 30 * SECOND_MS,
});
