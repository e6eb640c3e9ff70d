import { z } from 'zod';

import { levelSchema } from '@/domain/level';

import { createLocalizedIssue } from './contentProblem';
import {
  contentIdSchema,
  exampleFields,
  glossaryEntrySourceSchema,
  glossarySourceSchema,
  mediaKeySchema,
  optionalMediaKeySchema,
  requiredText,
  titleFields,
  videoSourceSchema,
} from './sourceFields';

const monthSchema = z.string().superRefine((month, context) => {
  if (/^20\d\d-(0[1-9]|1[0-2])$/.test(month)) return;
  context.addIssue(
    createLocalizedIssue([], {
      'zh-TW': '請用 2027-03 這樣的格式填寫月份。',
      en: 'Write the month as YYYY-MM.',
    }),
  );
});

const quizQuestionSourceSchema = z
  .strictObject({
    prompt: requiredText(400),
    options: z.array(requiredText(200)).min(2).max(6),
    answerIndex: z.number().int().min(0),
    feedback: requiredText(600),
  })
  .superRefine(({ options, answerIndex }, context) => {
    if (answerIndex < options.length) return;
    context.addIssue(
      createLocalizedIssue(['answerIndex'], {
        'zh-TW': '正確答案不在選項之中。',
        en: 'The answer is not one of the options.',
      }),
    );
  });

const articleSourceSchema = z.strictObject({
  ...titleFields,
  pictureKey: optionalMediaKeySchema,
  article: z
    .array(
      z.strictObject({ en: requiredText(4000), zh: requiredText(4000), pictureKey: optionalMediaKeySchema }),
    )
    .min(1)
    .max(100),
  quiz: z.array(quizQuestionSourceSchema).max(20).default([]),
});
export type ArticleSource = z.infer<typeof articleSourceSchema>;

const lessonSourceSchema = videoSourceSchema.extend({ id: contentIdSchema, ...articleSourceSchema.shape });
export type LessonSource = z.infer<typeof lessonSourceSchema>;

const wordSourceSchema = glossaryEntrySourceSchema.extend({
  audioKey: optionalMediaKeySchema,
  ...exampleFields,
});

export const issueSourceSchema = z
  .strictObject({
    level: levelSchema,
    month: monthSchema,
    ...titleFields,
    coverKey: mediaKeySchema,
    textbookPdfKey: mediaKeySchema,
    flashcardPdfKey: mediaKeySchema,
    preview: z.strictObject({ lessonId: requiredText(60), videoKey: mediaKeySchema }),
    lessons: z.array(lessonSourceSchema).min(1).max(40),
    extraArticles: z.array(articleSourceSchema).max(20).default([]),
    wordList: z.array(wordSourceSchema).min(1).max(500),
    glossary: glossarySourceSchema,
  })
  .superRefine(({ lessons, preview }, context) => {
    const lessonIds = lessons.map((lesson) => lesson.id);
    lessonIds.forEach((lessonId, index) => {
      if (lessonIds.indexOf(lessonId) === index) return;
      context.addIssue(
        createLocalizedIssue(['lessons', index, 'id'], {
          'zh-TW': '另一課已經用了這個代號。',
          en: `Another lesson has the id "${lessonId}".`,
        }),
      );
    });
    if (lessonIds.includes(preview.lessonId)) return;
    context.addIssue(
      createLocalizedIssue(['preview', 'lessonId'], {
        'zh-TW': '請選擇這一期的其中一課。',
        en: `No lesson has the id "${preview.lessonId}".`,
      }),
    );
  });
export type IssueSource = z.infer<typeof issueSourceSchema>;
