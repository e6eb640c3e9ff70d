import { z } from 'zod';

import { EXPLANATION_TYPES } from '@/domain/content/lesson';
import { themeCategorySchema } from '@/domain/content/themeVideo';
import { partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';
import { levelSchema } from '@/domain/level';

import { FIELD_SEPARATOR, parseScript } from './parseScript';

const textSchema = z.string().min(1);
const rowSchema = textSchema.transform((line) => line.split(FIELD_SEPARATOR));

const titleSchema = rowSchema.pipe(z.tuple([textSchema, textSchema])).transform(([en, zh]) => ({ en, zh }));

export const glossarySourceSchema = z.array(
  rowSchema
    .pipe(z.tuple([textSchema, partOfSpeechSchema, textSchema], textSchema))
    .transform(([term, partOfSpeech, zh, kk]) => ({ term, partOfSpeech, zh, ...(kk && { kk }) })),
);
export type GlossarySource = z.infer<typeof glossarySourceSchema>;

const wordSchema = rowSchema
  .pipe(z.tuple([textSchema, partOfSpeechSchema, textSchema, textSchema]))
  .transform(([term, partOfSpeech, zh, picture]) => ({ term, partOfSpeech, zh, picture }));
export type WordSource = z.infer<typeof wordSchema>;

const explanationSchema = rowSchema
  .pipe(z.tuple([z.enum(EXPLANATION_TYPES), textSchema, textSchema, textSchema, textSchema, textSchema]))
  .transform(([type, term, zh, note, exampleEn, exampleZh]) => ({
    type,
    term,
    zh,
    note,
    exampleEn,
    exampleZh,
  }));

const artworkSchema = z.strictObject({
  title: titleSchema,
  color: z.enum(['red', 'teal', 'indigo', 'amber', 'purple']),
  pictures: textSchema.transform((names) => names.split(' ')),
});
export type Artwork = z.infer<typeof artworkSchema>;

const videoSchema = artworkSchema.extend({
  script: textSchema.transform(parseScript),
  explanations: z.array(explanationSchema),
});
export type VideoSource = z.infer<typeof videoSchema>;

export const lessonSourceSchema = videoSchema.extend({
  words: z.array(wordSchema),
  quizzes: z.array(
    z.strictObject({
      question: textSchema,
      options: z.array(textSchema),
      answerIndex: z.int(),
      feedback: textSchema,
    }),
  ),
});
export type LessonSource = z.infer<typeof lessonSourceSchema> & { id: string };

export const issueSourceSchema = artworkSchema.extend({
  level: levelSchema,
  month: textSchema,
  glossary: glossarySourceSchema.default([]),
});
export type IssueSource = z.infer<typeof issueSourceSchema> & { id: string; lessons: LessonSource[] };

export const themeVideoSourceSchema = videoSchema.extend({
  category: themeCategorySchema,
  level: levelSchema,
  date: z.iso.date(),
  glossary: glossarySourceSchema.default([]),
});
export type ThemeVideoSource = z.infer<typeof themeVideoSourceSchema> & { id: string };
