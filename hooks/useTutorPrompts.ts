import type { z } from 'zod';

import type { Level } from '@/domain/level';

import type { Resource } from './data/Resource';
import { useDocumentList } from './data/useDocumentList';

const MAX_PROMPT_COUNT = 200;

/** Returns the published tutor prompts of one kind and level, in the order of their ids. */
export function useTutorPrompts<Prompt>(
  kind: string,
  level: Level,
  schema: z.ZodType<Prompt>,
): Resource<Prompt[]> {
  return useDocumentList(
    {
      collectionPath: 'tutorPrompts',
      filters: [
        ['isPublished', '==', true],
        ['kind', '==', kind],
        ['level', '==', level],
      ],
      limit: MAX_PROMPT_COUNT,
    },
    schema,
  );
}
