import { z } from 'zod';

import { glossaryEntrySchema } from '@/domain/glossary/glossaryEntry';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { segmentText } from '@/domain/glossary/segmentText';

export const vocabularyTipSchema = glossaryEntrySchema.extend({
  /** How the term is used, in the editor's words. Empty if there is none. */
  note: z.string().default(''),
});
export type VocabularyTip = z.infer<typeof vocabularyTipSchema>;

/** Returns true if `text` has the tip's term in any inflection. */
export function isTipUsed(tip: VocabularyTip, text: string): boolean {
  return segmentText(text, createGlossaryIndex([tip])).some(({ entry }) => entry === tip);
}
