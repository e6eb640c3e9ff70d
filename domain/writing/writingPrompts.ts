import { z } from 'zod';

import { publishedDocumentSchema } from '@/domain/content/publication';
import { levelSchema } from '@/domain/level';
import {
  glossaryEntrySourceSchema,
  optionalText,
  requiredText,
  titleFields,
} from '@/domain/publishing/sourceFields';

import { vocabularyTipSchema } from './vocabularyTip';
import { errorCategorySchema } from './writingError';
import { MAX_TRANSLATION_LENGTH } from './writingLimits';

export const translationPromptSourceSchema = z.strictObject({
  level: levelSchema,
  sourceZh: requiredText(120),
  /** The kind of error that the sentence trains. */
  focus: errorCategorySchema,
  hint: requiredText(200),
  references: z.array(requiredText(MAX_TRANSLATION_LENGTH)).min(2).max(20),
  tips: z
    .array(glossaryEntrySourceSchema.extend({ note: optionalText(200) }))
    .min(1)
    .max(6),
});

/** `tutorPrompts/{id}`. Its references and tips are in the answer key. */
export const translationPromptSchema = publishedDocumentSchema
  .extend(translationPromptSourceSchema.omit({ references: true, tips: true }).shape)
  .extend({ kind: z.literal('translation') });
export type TranslationPrompt = z.infer<typeof translationPromptSchema>;

/** `answerKeys/{promptId}`, which only the server reads. */
export const translationKeySchema = z.object({
  references: z.array(z.string()),
  tips: z.array(vocabularyTipSchema),
});

export const essayPromptSourceSchema = z.strictObject({
  level: levelSchema,
  ...titleFields,
  isGsatStyle: z.boolean().default(false),
  prompt: requiredText(600),
  promptZh: requiredText(400),
  /** English words that an essay on the topic is likely to use, for the off-topic check. */
  topicKeywords: z.array(requiredText(40)).min(5).max(40),
});

/** `tutorPrompts/{id}`. */
export const essayPromptSchema = publishedDocumentSchema
  .extend(essayPromptSourceSchema.shape)
  .extend({ kind: z.literal('essay') });
export type EssayPrompt = z.infer<typeof essayPromptSchema>;
