import { z } from 'zod';

import { EXPLANATION_TYPES } from '@/domain/content/lesson';
import { themeCategorySchema } from '@/domain/content/themeVideo';
import { partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';
import { levelSchema } from '@/domain/level';

import { FIELD_SEPARATOR, parseScript } from './parseScript';

const text = z.string().min(1);
const row = text.transform((line) => line.split(FIELD_SEPARATOR));

const titleSchema = row.pipe(z.tuple([text, text])).transform(([en, zh]) => ({ en, zh }));

export const glossarySourceSchema = z.array(
  row
    .pipe(z.tuple([text, partOfSpeechSchema, text], text))
    .transform(([term, partOfSpeech, zh, kk]) => ({ term, partOfSpeech, zh, ...(kk && { kk }) })),
);
export type GlossarySource = z.infer<typeof glossarySourceSchema>;

const wordSchema = row
  .pipe(z.tuple([text, partOfSpeechSchema, text, text]))
  .transform(([term, partOfSpeech, zh, picture]) => ({ term, partOfSpeech, zh, picture }));
export type WordSource = z.infer<typeof wordSchema>;

const explanationSchema = row
  .pipe(z.tuple([z.enum(EXPLANATION_TYPES), text, text, text, text, text]))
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
  pictures: text.transform((names) => names.split(' ')),
});
export type Artwork = z.infer<typeof artworkSchema>;

const videoSchema = artworkSchema.extend({
  script: text.transform(parseScript),
  explanations: z.array(explanationSchema),
});
export type VideoSource = z.infer<typeof videoSchema>;

export const lessonSourceSchema = videoSchema.extend({
  words: z.array(wordSchema),
  quizzes: z.array(
    z.strictObject({ question: text, options: z.array(text), answerIndex: z.int(), feedback: text }),
  ),
});
export type LessonSource = z.infer<typeof lessonSourceSchema> & { id: string };

export const issueSourceSchema = artworkSchema.extend({
  level: levelSchema,
  month: text,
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
