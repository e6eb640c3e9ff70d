import { z } from 'zod';

import { EXPLANATION_TYPES } from '@/domain/content/lesson';
import { partOfSpeechSchema } from '@/domain/glossary/glossaryEntry';

import { createLocalizedIssue } from './contentProblem';

const MAX_VIDEO_SEC = 4 * 60 * 60;

/** The id that an editor chooses. It has no underscore, which joins ids into the ids of documents. */
export const contentIdSchema = z.string().superRefine((id, context) => {
  if (/^[a-z0-9][a-z0-9-]{0,59}$/.test(id)) return;
  context.addIssue(
    createLocalizedIssue([], {
      'zh-TW': '代號只能用小寫英文字母、數字和連字號，最多 60 個字。',
      en: 'An id has 1 to 60 lower-case letters, digits and hyphens.',
    }),
  );
});

export function requiredText(maxLength: number) {
  return z.string().trim().min(1).max(maxLength);
}

export function optionalText(maxLength: number) {
  return z.string().trim().max(maxLength).default('');
}

/** Publication checks each key's owner, area, format and existence: see `findMediaField`. */
export const mediaKeySchema = z.string().min(1);
export const optionalMediaKeySchema = mediaKeySchema.nullable().default(null);

export const titleFields = { title: requiredText(120), titleZh: requiredText(60) };

export const exampleFields = { exampleEn: optionalText(400), exampleZh: optionalText(400) };

export const glossaryEntrySourceSchema = z.strictObject({
  term: requiredText(80),
  partOfSpeech: partOfSpeechSchema,
  zh: requiredText(120),
  /** Empty to derive it from the CMU dictionary. */
  kk: optionalText(120),
  forms: z.array(requiredText(80)).max(20).default([]),
});
export type GlossaryEntrySource = z.infer<typeof glossaryEntrySourceSchema>;

export const glossarySourceSchema = z.array(glossaryEntrySourceSchema).max(5000).default([]);

export const videoSourceSchema = z.strictObject({
  ...titleFields,
  videoKey: mediaKeySchema,
  durationSec: z.number().int().min(1).max(MAX_VIDEO_SEC),
  thumbnailKey: mediaKeySchema,
  englishSubtitleKey: mediaKeySchema,
  chineseSubtitleKey: mediaKeySchema,
  explanations: z
    .array(
      z.strictObject({
        type: z.enum(EXPLANATION_TYPES),
        term: requiredText(120),
        note: requiredText(1000),
        ...exampleFields,
      }),
    )
    .max(100)
    .default([]),
});
export type VideoSource = z.infer<typeof videoSourceSchema>;
