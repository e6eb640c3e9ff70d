import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';
import { identifierSchema } from '@/domain/identifier';
import { getContentItemId } from '@/domain/publishing/contentItem';
import { timestampSchema } from '@/domain/time/timestampFields';

export const DAILY_REPORT_LIMIT = 10;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_EXCERPT_LENGTH = 1000;

const reportTargetSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('lesson'), lessonId: identifierSchema, positionSec: z.number().nonnegative() }),
  z.object({
    type: z.literal('themeVideo'),
    videoId: identifierSchema,
    positionSec: z.number().nonnegative(),
  }),
  z.object({ type: z.literal('question'), paperId: identifierSchema, itemId: identifierSchema }),
  z.object({
    type: z.literal('tutorFeedback'),
    feature: z.enum(['translation', 'essay', 'speaking']),
    /** The learner's record that the excerpt quotes. The report is deleted with it. */
    recordId: identifierSchema.optional(),
  }),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

/** Returns the id of the content item in which an editor fixes `target`, or null for tutor feedback. */
export function getReportedItemId(target: ReportTarget): string | null {
  switch (target.type) {
    case 'lesson':
      // A lesson's id is its issue's id, an underscore and its own id.
      return getContentItemId('issues', target.lessonId.replace(/_.*/, ''));
    case 'themeVideo':
      return getContentItemId('themeVideos', target.videoId);
    case 'question':
      return getContentItemId('examPapers', target.paperId);
    case 'tutorFeedback':
      return null;
  }
}

const reportReasonSchema = z.enum(['text', 'translation', 'media', 'answer', 'feedback', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REASONS_BY_TARGET_TYPE: Record<ReportTarget['type'], ReportReason[]> = {
  lesson: ['text', 'translation', 'media', 'other'],
  themeVideo: ['text', 'translation', 'media', 'other'],
  question: ['answer', 'text', 'media', 'other'],
  tutorFeedback: ['feedback', 'translation', 'other'],
};

const reportFieldsSchema = z.object({
  target: reportTargetSchema,
  reason: reportReasonSchema,
  /** The sentence, question or feedback that the learner was looking at. */
  excerpt: z.string().max(MAX_EXCERPT_LENGTH),
  comment: z.string().trim().max(MAX_COMMENT_LENGTH),
});

const reportStatusSchema = z.enum(['open', 'resolved']);
export type ReportStatus = z.infer<typeof reportStatusSchema>;

/** `errorReports/{reportId}`: editors only. */
export const errorReportSchema = reportFieldsSchema.extend({
  id: z.string(),
  userId: z.string(),
  status: reportStatusSchema,
  createdAt: timestampSchema,
});
export type ErrorReport = z.infer<typeof errorReportSchema>;

/** Rejects with `rateLimited` past the daily limit. A repeated `requestId` stores nothing new. */
export const createErrorReportCallable = defineCallable({
  name: 'createErrorReport',
  requestSchema: reportFieldsSchema.extend({ requestId: identifierSchema }),
  responseSchema: z.object({}),
});

export const setErrorReportStatusCallable = defineCallable({
  name: 'setErrorReportStatus',
  requestSchema: z.object({ reportId: identifierSchema, status: reportStatusSchema }),
  responseSchema: z.object({}),
});
