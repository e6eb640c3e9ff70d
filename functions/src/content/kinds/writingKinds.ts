import { essayPromptSourceSchema, translationPromptSourceSchema } from '@/domain/writing/writingPrompts';

import { defineContentKind, type ContentKind } from '../ContentKind';
import { buildGlossaryEntry } from './buildGlossary';
import { joinTitles } from './joinTitles';

const translationPromptKind = defineContentKind({
  name: 'translationPrompts',
  ownerCollection: 'tutorPrompts',
  sourceSchema: translationPromptSourceSchema,
  getTitle: ({ sourceZh }) => sourceZh,
  build: async ({ references, tips, ...prompt }, { contentId }) => [
    { path: `tutorPrompts/${contentId}`, data: { ...prompt, kind: 'translation' } },
    {
      path: `answerKeys/${contentId}`,
      data: { references, tips: tips.map((tip) => ({ ...buildGlossaryEntry(tip, null), note: tip.note })) },
    },
  ],
});

const essayPromptKind = defineContentKind({
  name: 'essayPrompts',
  ownerCollection: 'tutorPrompts',
  sourceSchema: essayPromptSourceSchema,
  getTitle: joinTitles,
  build: async (prompt, { contentId }) => [
    { path: `tutorPrompts/${contentId}`, data: { ...prompt, kind: 'essay' } },
  ],
});

export const writingKinds: ContentKind[] = [translationPromptKind, essayPromptKind];
