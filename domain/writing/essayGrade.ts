import { z } from 'zod';

import { localizedTextSchema } from '../language';
import { spanSchema, writingErrorSchema } from './writingError';

export const ESSAY_CRITERIA = ['cohesion', 'syntax', 'grammar', 'vocabulary'] as const;
export type EssayCriterion = (typeof ESSAY_CRITERIA)[number];

export const MAX_BAND = 6;
export const bandSchema = z.int().min(1).max(MAX_BAND);

/** A stronger wording for correct text. Each suggestion is inflected to replace `span` as it stands. */
export const vocabularyUpgradeSchema = z.object({
  span: spanSchema,
  original: z.string(),
  suggestions: z.array(z.string()).min(1),
  reason: localizedTextSchema,
});
export type VocabularyUpgrade = z.infer<typeof vocabularyUpgradeSchema>;

export const structureNoteSchema = z.object({
  kind: z.enum(['strength', 'suggestion']),
  text: localizedTextSchema,
});
export type StructureNote = z.infer<typeof structureNoteSchema>;

/** Why the band is limited to 2, whatever the quality of the sentences. */
export const bandCapSchema = z.object({
  cause: z.enum(['nonEnglish', 'repeated', 'shuffled', 'offTopic']),
  reason: localizedTextSchema,
});
export type BandCap = z.infer<typeof bandCapSchema>;

export const essayFeedbackSchema = z.object({
  errors: z.array(writingErrorSchema),
  vocab: z.array(vocabularyUpgradeSchema),
  structure: z.array(structureNoteSchema),
  /** On the band's scale of 1 to 6, with one decimal. */
  criteria: z.record(z.enum(ESSAY_CRITERIA), z.number().min(1).max(MAX_BAND)),
  cap: bandCapSchema.nullable(),
});
export type EssayFeedback = z.infer<typeof essayFeedbackSchema>;

export interface EssayGrade {
  band: number;
  /** On the training corpus's scale of 1 to 5, before the mapping to `band`. */
  score: number;
  feedback: EssayFeedback;
}
