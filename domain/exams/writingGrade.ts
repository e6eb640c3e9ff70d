import { z } from 'zod';

import { countWords } from '@/domain/writing/countWords';
import { bandSchema, essayFeedbackSchema, MAX_BAND } from '@/domain/writing/essayGrade';
import { translationGradeSchema } from '@/domain/writing/translationGrade';
import type { WritingError } from '@/domain/writing/writingError';
import { MIN_ESSAY_WORD_COUNT } from '@/domain/writing/writingLimits';

import { roundPoints } from './points';

export const writingGradeSchema = z.discriminatedUnion('type', [
  translationGradeSchema.extend({ type: z.literal('translation') }),
  z.object({ type: z.literal('essay'), band: bandSchema, feedback: essayFeedbackSchema }),
  // The engines refuse text that has no English word, or is too long.
  z.object({ type: z.literal('refused') }),
]);
export type WritingGrade = z.infer<typeof writingGradeSchema>;

/** The GSAT takes half a point off a four-point sentence for each error. */
const CREDIT_PER_ERROR = 1 / 8;
const MIN_RIGHT_MEANING_CREDIT = 1 / 4;

function getCredit(grade: WritingGrade, text: string): number {
  switch (grade.type) {
    case 'translation':
      if (grade.verdict === 'correct') return 1;
      if (grade.verdict === 'incorrect') return 0;
      return Math.max(MIN_RIGHT_MEANING_CREDIT, 1 - CREDIT_PER_ERROR * Math.max(1, grade.errors.length));
    case 'essay':
      return (grade.band / MAX_BAND) * Math.min(1, countWords(text) / MIN_ESSAY_WORD_COUNT);
    case 'refused':
      return 0;
  }
}

export function getWritingPoints(grade: WritingGrade, text: string, maxPoints: number): number {
  return roundPoints(maxPoints * getCredit(grade, text));
}

export function listWritingErrors(grade: WritingGrade): WritingError[] {
  if (grade.type === 'refused') return [];
  return grade.type === 'essay' ? grade.feedback.errors : grade.errors;
}
