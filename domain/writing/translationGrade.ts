import { z } from 'zod';

import { writingErrorSchema } from './writingError';

export const translationGradeSchema = z.object({
  /** `almost`: the meaning is right but the English has errors. `incorrect`: the meaning differs. */
  verdict: z.enum(['correct', 'almost', 'incorrect']),
  /** The learner's own sentence with `errors` applied. */
  correctedEn: z.string(),
  errors: z.array(writingErrorSchema),
  /** The reference translation closest to the learner's sentence. */
  modelAnswer: z.string(),
});
export type TranslationGrade = z.infer<typeof translationGradeSchema>;
