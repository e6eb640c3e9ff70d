import { z } from 'zod';

import { SECOND_MS } from '@/domain/time/duration';
import { timestampSchema } from '@/domain/time/timestampFields';

import { answersSchema, isAnswered } from './answer';
import { examSchema, skillSchema } from './exam';
import { answerKeySchema } from './paper';
import { scaleScoreSchema } from './scale';
import { writingGradeSchema } from './writingGrade';

/** How long after the deadline an answer still counts. firestore.rules uses the same value. */
export const ANSWER_GRACE_MS = 30 * SECOND_MS;

const sectionScoreSchema = z.object({
  /** The section's position in the attempt, which a map does not keep. */
  order: z.number(),
  skill: skillSchema,
  correct: z.number(),
  total: z.number(),
  /** False while any of its written work awaits grading. */
  isGraded: z.boolean(),
  points: z.number(),
  maxPoints: z.number(),
});
export type SectionScore = z.infer<typeof sectionScoreSchema>;

/** By item id. Null marks written work that has not been graded. */
const itemPointsSchema = z.record(z.string(), z.number().nullable());
export type ItemPoints = z.infer<typeof itemPointsSchema>;

/** Empty and zero while the attempt is in progress. */
const attemptScoreSchema = z.object({
  /** By section name. */
  scoreBySection: z.record(z.string(), sectionScoreSchema),
  points: z.number(),
  maxPoints: z.number(),
  scaleScore: scaleScoreSchema.nullable(),
  itemPoints: itemPointsSchema,
});
export type AttemptScore = z.infer<typeof attemptScoreSchema>;

/** `users/{uid}/testAttempts/{attemptId}`. */
export const attemptSchema = attemptScoreSchema.extend({
  id: z.string(),
  userId: z.string(),
  paperId: z.string(),
  paperVersion: z.string(),
  paperTitle: z.string(),
  exam: examSchema,
  /** The section that is practised. Null for a mock test. */
  sectionIndex: z.number().nullable(),
  sectionName: z.string().nullable(),
  /** The only keys that the rules accept in `answers` and `flags`. */
  itemIds: z.array(z.string()),
  answers: answersSchema,
  flags: z.array(z.string()),
  status: z.enum(['in_progress', 'submitted', 'expired']),
  startedAt: timestampSchema,
  /** Null for practice, which is untimed. */
  deadlineAt: timestampSchema.nullable(),
  submittedAt: timestampSchema.nullable(),
  /** The keys of this attempt's items. Null while in progress. */
  answerKey: answerKeySchema.nullable(),
  /** Answers that reached the server after the grace period, and were not counted. */
  lateAnswers: answersSchema,
  /** By item id. */
  writingGrades: z.record(z.string(), writingGradeSchema),
});
export type Attempt = z.infer<typeof attemptSchema>;

export function isOverdue(attempt: Pick<Attempt, 'status' | 'deadlineAt'>, now: number): boolean {
  return attempt.status === 'in_progress' && attempt.deadlineAt !== null && now >= attempt.deadlineAt;
}

export function hasUngradedWriting(score: AttemptScore): boolean {
  return Object.values(score.itemPoints).includes(null);
}

export function listSectionScores(attempt: AttemptScore): (SectionScore & { name: string })[] {
  return Object.entries(attempt.scoreBySection)
    .map(([name, score]) => ({ name, ...score }))
    .sort((first, second) => first.order - second.order);
}

export function countAnsweredItems({ itemIds, answers }: Attempt): number {
  return itemIds.filter((itemId) => isAnswered(answers[itemId])).length;
}
