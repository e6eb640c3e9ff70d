import { z } from 'zod';

import { phoneSchema } from './phone';

/** The lowest score at which a phone, a word or a session passes. */
export const PASSING_SCORE = 70;

const scoreSchema = z.number().int().min(0).max(100);

const phoneAssessmentSchema = z.object({
  phone: phoneSchema,
  /** Dictionary stress of a vowel (0 none, 1 primary, 2 secondary); null for a consonant. */
  stress: z.literal([0, 1, 2]).nullable(),
  score: scoreSchema,
  status: z.enum(['correct', 'unclear', 'substituted', 'omitted']),
  /** The phone recognized instead of `phone`; null unless `status` is `substituted`. */
  heardPhone: phoneSchema.nullable(),
  /** A phone that was spoken beside `phone` and made another word. `status` is then `unclear`. */
  addedPhone: phoneSchema.optional(),
});

const wordAssessmentSchema = z.object({
  /** The whitespace-separated token of the prompt, with its punctuation. */
  text: z.string(),
  /** Null when `status` is `unscored`: the token has no dictionary pronunciation. */
  score: scoreSchema.nullable(),
  status: z.enum(['correct', 'mispronounced', 'omitted', 'unscored']),
  startMs: z.number().int().nonnegative(),
  endMs: z.number().int().nonnegative(),
  phones: z.array(phoneAssessmentSchema),
});

export const assessmentSchema = z.object({
  score: scoreSchema,
  accuracy: scoreSchema,
  fluency: scoreSchema,
  /** Percentage of the prompt's scored words that were not omitted. */
  completeness: scoreSchema,
  words: z.array(wordAssessmentSchema),
});

/** `noSpeech`: silence or noise. `mismatch`: speech that is not the prompt. */
export const rejectionReasonSchema = z.enum(['noSpeech', 'mismatch']);

export type PhoneAssessment = z.infer<typeof phoneAssessmentSchema>;
export type WordAssessment = z.infer<typeof wordAssessmentSchema>;
export type Assessment = z.infer<typeof assessmentSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;
