import { z } from 'zod';

import type { WritingError } from '@/domain/writing/writingError';
import { loadWritingEngine } from '@/functions/src/writing/engine/loadWritingEngine';

import { WRITING_MODEL_DIRECTORY } from './directories';

const grammarInputSchema = z.object({ text: z.string() });
const essayInputSchema = z.object({ text: z.string(), prompt: z.string().nullish() });
const translationInputSchema = z.object({
  sourceZh: z.string(),
  references: z.array(z.string()).min(1),
  userEn: z.string(),
});

export function convertToEdits(errors: WritingError[]) {
  return errors.map(({ span, fix }) => ({ ...span, replacement: fix }));
}

/** Each predictor validates one input record and returns the fields of its output record. */
export function createWritingPredictors() {
  const engine = loadWritingEngine(WRITING_MODEL_DIRECTORY);
  return {
    grammar: (record: unknown) => ({
      edits: convertToEdits(engine.checkGrammar(grammarInputSchema.parse(record).text)),
    }),
    essay: (record: unknown) => {
      const { text, prompt } = essayInputSchema.parse(record);
      const { band, score, feedback } = engine.gradeEssay({ text, prompt: prompt ?? '' });
      return { band, score, edits: convertToEdits(feedback.errors) };
    },
    translation: (record: unknown) => {
      const { verdict, errors } = engine.gradeTranslation(translationInputSchema.parse(record));
      return { isCorrect: verdict === 'correct', edits: convertToEdits(errors) };
    },
  };
}
