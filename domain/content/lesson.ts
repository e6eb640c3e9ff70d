import { z } from 'zod';

import { articleParagraphSchema } from '@/domain/article/articleParagraph';
import { glossaryEntrySchema } from '@/domain/glossary/glossaryEntry';
import { identifierSchema } from '@/domain/identifier';
import { levelSchema } from '@/domain/level';
import { pairedCueSchema } from '@/domain/subtitles/cue';

import { bilingualTextSchema, publishedDocumentSchema } from './publication';

export const MAX_PREVIEW_SEC = 60;

/** Everything that the player needs to play one video. */
export const playbackSchema = z.object({
  videoKey: z.string(),
  durationSec: z.number(),
  cues: z.array(pairedCueSchema),
  /** Only the entries that this video's text uses. */
  glossary: z.array(glossaryEntrySchema),
});
export type Playback = z.infer<typeof playbackSchema>;

export const EXPLANATION_TYPES = ['vocab', 'phrase', 'grammar'] as const;

export const explanationSchema = z.object({
  type: z.enum(EXPLANATION_TYPES),
  term: z.string(),
  /** The instructor's explanation, in Chinese. */
  note: z.string(),
  example: bilingualTextSchema.nullable(),
  /** The start of the first cue that contains `term`, or null when none does. */
  startSec: z.number().nullable(),
});
export type Explanation = z.infer<typeof explanationSchema>;

/** What a lesson row shows. Issues embed it, so listing lessons costs no further read. */
export const lessonSummarySchema = z.object({
  id: identifierSchema,
  title: z.string(),
  titleZh: z.string(),
  durationSec: z.number(),
  thumbnailKey: z.string(),
  hasPreview: z.boolean(),
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

const lessonHeaderSchema = publishedDocumentSchema.extend({
  ...lessonSummarySchema.shape,
  issueId: identifierSchema,
  level: levelSchema,
  /** The position in the issue, from 1. */
  lessonNumber: z.number().int(),
});

/** `lessons/{lessonId}`: readable without access. */
export const lessonSchema = lessonHeaderSchema.extend({ preview: playbackSchema.nullable() });
export type Lesson = z.infer<typeof lessonSchema>;

/** `lessonContents/{lessonId}`: needs access, and is the only document that the player reads. */
export const lessonContentSchema = lessonHeaderSchema.extend({
  ...playbackSchema.shape,
  /** The article's HTML is stored by paragraph, so that each keeps its translation. */
  article: z.array(articleParagraphSchema),
  explanations: z.array(explanationSchema),
  nextLesson: lessonSummarySchema.nullable(),
});
export type LessonContent = z.infer<typeof lessonContentSchema>;
