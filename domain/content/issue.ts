import { z } from 'zod';

import { levelSchema } from '@/domain/level';

import { lessonSummarySchema } from './lesson';
import { publishedDocumentSchema } from './publication';

/** `issues/{issueId}`: everything that Home, the library and the Issue screen show. */
export const issueSchema = publishedDocumentSchema.extend({
  level: levelSchema,
  /** "YYYY-MM". A level has at most one issue a month. */
  month: z.string(),
  title: z.string(),
  titleZh: z.string(),
  coverKey: z.string(),
  textbookPdfKey: z.string(),
  textbookPdfBytes: z.number().int(),
  flashcardPdfKey: z.string(),
  flashcardPdfBytes: z.number().int(),
  wordCount: z.number().int(),
  lessons: z.array(lessonSummarySchema),
});
export type Issue = z.infer<typeof issueSchema>;
