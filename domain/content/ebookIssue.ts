import { z } from 'zod';

import { articleParagraphSchema } from '@/domain/article/articleParagraph';
import { glossaryEntrySchema, partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';
import { identifierSchema } from '@/domain/identifier';
import { levelSchema } from '@/domain/level';

import { bilingualTextSchema, publishedDocumentSchema } from './publication';

const wordListEntrySchema = z.object({
  word: z.string(),
  zh: z.string(),
  kk: z.string().nullable(),
  partOfSpeech: partOfSpeechSchema,
  /** Null when the word has no recording, in which case the device speaks it. */
  audioKey: z.string().nullable(),
  example: bilingualTextSchema.nullable(),
});
export type WordListEntry = z.infer<typeof wordListEntrySchema>;

const quizQuestionSchema = z.object({
  prompt: z.string(),
  options: z.array(z.string()),
  answerIndex: z.number().int(),
  /** Shown after the reader answers, in Chinese. */
  feedback: z.string(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

const pageHeaderSchema = z.object({ id: z.string(), title: z.string(), titleZh: z.string() });

const ebookPageSchema = z.discriminatedUnion('type', [
  pageHeaderSchema.extend({
    type: z.literal('article'),
    /** Null for an article that has no video lesson. */
    lessonId: identifierSchema.nullable(),
    pictureKey: z.string().nullable(),
    paragraphs: z.array(articleParagraphSchema),
  }),
  pageHeaderSchema.extend({ type: z.literal('quiz'), questions: z.array(quizQuestionSchema) }),
]);
export type EbookPage = z.infer<typeof ebookPageSchema>;

/** `ebookIssues/{issueId}`: needs access. The reader lays it out as pages. */
export const ebookIssueSchema = publishedDocumentSchema.extend({
  issueId: identifierSchema,
  level: levelSchema,
  month: z.string(),
  title: z.string(),
  titleZh: z.string(),
  coverKey: z.string(),
  pages: z.array(ebookPageSchema),
  wordList: z.array(wordListEntrySchema),
  glossary: z.array(glossaryEntrySchema),
});
export type EbookIssue = z.infer<typeof ebookIssueSchema>;
