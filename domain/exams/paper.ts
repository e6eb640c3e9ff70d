import { z } from 'zod';

import { publishedDocumentSchema } from '@/domain/content/publication';

import { examSchema, itemTypeSchema, scaleSchema, skillSchema } from './exam';

/** `examPapers/{paperId}`: what any signed-in user may see of a paper. */
export const examPaperSchema = publishedDocumentSchema.extend({
  exam: examSchema,
  title: z.string(),
  isShort: z.boolean(),
  timeLimitMin: z.number(),
  /** Identifies the content and the answer key that new attempts use. */
  version: z.string(),
  sections: z.array(
    z.object({ name: z.string(), skill: skillSchema, itemCount: z.number(), points: z.number() }),
  ),
});
export type ExamPaper = z.infer<typeof examPaperSchema>;

/** An option with neither text nor picture is spoken only. */
const optionSchema = z.object({ text: z.string(), imageKey: z.string().nullable() });
export type ExamOption = z.infer<typeof optionSchema>;

const itemSchema = z.object({
  id: z.string(),
  /** The number printed on the paper, from 1. */
  number: z.number(),
  type: itemTypeSchema,
  stem: z.string(),
  points: z.number(),
  /** Empty for typed items, and for items that use their group's option bank. */
  options: z.array(optionSchema),
});
export type ExamItem = z.infer<typeof itemSchema>;

const groupSchema = z.object({
  id: z.string(),
  passage: z.string(),
  imageKey: z.string().nullable(),
  audioKey: z.string().nullable(),
  optionBank: z.array(optionSchema),
  items: z.array(itemSchema),
});
export type ExamGroup = z.infer<typeof groupSchema>;

const sectionSchema = z.object({
  name: z.string(),
  instructions: z.string(),
  skill: skillSchema,
  /** How often each clip may be played in a mock test. Null is unlimited. */
  playLimit: z.number().nullable(),
  groups: z.array(groupSchema),
});
export type ExamSection = z.infer<typeof sectionSchema>;

/** The questions of one version, without their answers. */
export const examContentSchema = z.object({
  paperId: z.string(),
  scale: scaleSchema,
  sections: z.array(sectionSchema),
});
export type ExamContent = z.infer<typeof examContentSchema>;

const itemKeySchema = z.object({
  /** The right options of a choice item. */
  answerIndexes: z.array(z.number()),
  /** The accepted answers of a fill-in item, or the model answers of a writing item. */
  acceptedAnswers: z.array(z.string()),
  explanation: z.string(),
});
export type ItemKey = z.infer<typeof itemKeySchema>;

/** The answers of one version, which no client can read. */
export const answerKeySchema = z.object({
  /** By item id. */
  items: z.record(z.string(), itemKeySchema),
  /** By group id. */
  transcripts: z.record(z.string(), z.string()),
});
export type AnswerKey = z.infer<typeof answerKeySchema>;

export function getPaperPath(paperId: string): string {
  return `examPapers/${paperId}`;
}

/** Each version of a paper has documents of its own, so an edit never reaches an existing attempt. */
export function getContentPath(paperId: string, version: string): string {
  return `examContents/${paperId}_${version}`;
}

export function getAnswerKeyPath(paperId: string, version: string): string {
  return `answerKeys/exam_${paperId}_${version}`;
}

export function countPaperItems(paper: ExamPaper): number {
  return paper.sections.reduce((count, section) => count + section.itemCount, 0);
}
