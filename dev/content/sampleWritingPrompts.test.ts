import path from 'node:path';

import type { z } from 'zod';

import { LEVELS } from '@/domain/level';
import { essayPromptSourceSchema, translationPromptSourceSchema } from '@/domain/writing/writingPrompts';
import { getWritingEngine } from '@/tests/support/writing/getWritingEngine';

function readPrompts<Prompt>(kind: string, level: string, schema: z.ZodType<Prompt>): Prompt[] {
  const items: { id: string }[] = require(path.join(__dirname, 'samples', kind, `${level}.json`));
  return items.map(({ id, ...source }) => schema.parse(source));
}

describe.each(LEVELS)('the %s prompts', (level) => {
  const translationPrompts = readPrompts('translationPrompts', level, translationPromptSourceSchema);

  test('include 40 sentences and 6 essay topics', () => {
    const essayPrompts = readPrompts('essayPrompts', level, essayPromptSourceSchema);
    expect([translationPrompts.length, essayPrompts.length]).toEqual([40, 6]);
  });

  test('have no reference that the tutor would correct', () => {
    const correctedReferences = translationPrompts.flatMap(({ sourceZh, references }) =>
      references.filter(
        (userEn) =>
          getWritingEngine().gradeTranslation({ sourceZh, references, userEn }).verdict !== 'correct',
      ),
    );
    expect(correctedReferences).toEqual([]);
  });
});
