import { z } from 'zod';

import { localizedTextSchema } from '../language';

/** UTF-16 offsets into the text exactly as the learner submitted it. `end` is exclusive. */
export const spanSchema = z.object({ start: z.int().nonnegative(), end: z.int().nonnegative() });
export type Span = z.infer<typeof spanSchema>;

export const errorCategorySchema = z.enum([
  'tense',
  'agreement',
  'verbForm',
  'article',
  'nounNumber',
  'pronoun',
  'preposition',
  'wordForm',
  'wordChoice',
  'wordOrder',
  'sentenceStructure',
  'spelling',
  'punctuation',
  'meaning',
]);
export type ErrorCategory = z.infer<typeof errorCategorySchema>;

/**
 * One marked error. `span` is never empty: a missing word is attached to a neighbouring word
 * ("music" becomes "to music"). An empty `fix` deletes the span.
 */
export const writingErrorSchema = z.object({
  span: spanSchema,
  original: z.string(),
  fix: z.string(),
  ruleId: z.string(),
  category: errorCategorySchema,
  reason: localizedTextSchema,
});
export type WritingError = z.infer<typeof writingErrorSchema>;

/** Applies `errors`, which are sorted by position and do not overlap, to `text`. */
export function applyFixes(text: string, errors: readonly Pick<WritingError, 'span' | 'fix'>[]): string {
  return errors.reduceRight(
    (fixedText, { span, fix }) => fixedText.slice(0, span.start) + fix + fixedText.slice(span.end),
    text,
  );
}
