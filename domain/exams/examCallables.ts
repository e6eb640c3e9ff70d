import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { identifierSchema } from '@/domain/identifier';
import { SECOND_MS } from '@/domain/time/duration';

import { answersSchema } from './answer';
import { attemptSchema } from './attempt';

/** Returns the paper's attempt in progress, and creates one if there is none. */
export const startAttemptCallable = defineCallable({
  name: 'startAttempt',
  requestSchema: z.object({
    paperId: identifierSchema,
    /** The section to practise, or null for a mock test. */
    sectionIndex: z.number().int().nonnegative().nullable(),
  }),
  responseSchema: attemptSchema,
});
export type StartAttemptRequest = z.infer<typeof startAttemptCallable.requestSchema>;

/** Scores the attempt once. Later calls return the stored result. */
export const submitAttemptCallable = defineCallable({
  name: 'submitAttempt',
  requestSchema: z.object({
    attemptId: identifierSchema,
    unsentAnswers: answersSchema,
    /** With "timer", the attempt stays in progress unless the server's clock has reached the deadline too. */
    trigger: z.enum(['user', 'timer']),
  }),
  responseSchema: attemptSchema,
});
export type SubmitAttemptRequest = z.infer<typeof submitAttemptCallable.requestSchema>;

/** Grades all of a finished attempt's translation and essay items for one quota unit. */
export const gradeAttemptWritingCallable = defineCallable({
  name: 'gradeAttemptWriting',
  requestSchema: z.object({ attemptId: identifierSchema }),
  responseSchema: attemptSchema,
  timeoutMs: 45 * SECOND_MS,
});
