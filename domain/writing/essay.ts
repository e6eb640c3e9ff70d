import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { identifierSchema } from '@/domain/identifier';
import { SECOND_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

import { countWords } from './countWords';
import { bandSchema, essayFeedbackSchema, type EssayFeedback } from './essayGrade';
import { MAX_ESSAY_LENGTH, MAX_ESSAY_WORD_COUNT, MIN_ESSAY_WORD_COUNT } from './writingLimits';

export const GRADING_TIMEOUT_MS = 45 * SECOND_MS;
/** A draft may be longer than a submission, so that pasted text is kept while the learner shortens it. */
export const MAX_DRAFT_LENGTH = 50_000;
export const MAX_ESSAY_TITLE_LENGTH = 120;

/** The fields that the owner writes. */
const essayDraftSchema = z.object({
  /** Null for a free topic, whose `prompt` is empty and whose `title` is the learner's. */
  promptId: identifierSchema.nullable(),
  title: z.string().max(MAX_ESSAY_TITLE_LENGTH),
  prompt: z.string().max(1200),
  text: z.string().max(MAX_DRAFT_LENGTH),
  /** The graded essay that this one revises. */
  previousEssayId: identifierSchema.nullable(),
});
export type EssayDraft = z.infer<typeof essayDraftSchema>;

/** `users/{uid}/essays/{id}`. The fields with a default are the server's, and absent from a new draft. */
export const essaySchema = essayDraftSchema.extend({
  id: identifierSchema,
  wordCount: z.int(),
  updatedAt: timestampSchema,
  status: z.enum(['draft', 'grading', 'graded', 'failed']).default('draft'),
  band: bandSchema.nullable().default(null),
  feedback: essayFeedbackSchema.nullable().default(null),
  gradingDeadlineAt: timestampSchema.nullable().default(null),
  /** The day of the quota unit that an unfinished grading holds. */
  quotaDate: z.string().nullable().default(null),
});
export type Essay = z.infer<typeof essaySchema>;

/** An essay past its grading deadline has failed, even if the function died before it could say so. */
export function getEssayStatus({ status, gradingDeadlineAt }: Essay, now: number): Essay['status'] {
  return status === 'grading' && now > (gradingDeadlineAt ?? 0) ? 'failed' : status;
}

/** Returns why `text` cannot be submitted, or null if it can. */
export function findEssayProblem(text: string): 'tooShort' | 'tooLong' | null {
  const wordCount = countWords(text);
  if (text.length > MAX_ESSAY_LENGTH || wordCount > MAX_ESSAY_WORD_COUNT) return 'tooLong';
  return wordCount < MIN_ESSAY_WORD_COUNT ? 'tooShort' : null;
}

/** Returns "80/120" below the minimum, and "200/600" from there on. */
export function formatWordCounter(wordCount: number): string {
  return `${wordCount}/${wordCount < MIN_ESSAY_WORD_COUNT ? MIN_ESSAY_WORD_COUNT : MAX_ESSAY_WORD_COUNT}`;
}

/** Saves and grades a draft for one quota unit. It returns the essay as `failed` if grading did not finish. */
export const gradeEssayCallable = defineCallable({
  name: 'gradeEssay',
  requestSchema: z.object({
    essayId: identifierSchema,
    draft: essayDraftSchema.refine(
      ({ text }) => findEssayProblem(text) === null,
      `text needs ${MIN_ESSAY_WORD_COUNT} to ${MAX_ESSAY_WORD_COUNT} English words in at most ${MAX_ESSAY_LENGTH} characters.`,
    ),
  }),
  responseSchema: essaySchema,
  timeoutMs: GRADING_TIMEOUT_MS,
});

export type GradedEssay = Essay & { band: number; feedback: EssayFeedback };

export function isGraded(essay: Essay): essay is GradedEssay {
  return essay.band !== null && essay.feedback !== null;
}
