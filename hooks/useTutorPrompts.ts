import type { z } from 'zod';

import type { DocumentFilter } from '@/domain/database/documentQuery';
import type { Level } from '@/domain/level';

import type { Resource } from './data/Resource';
import { useDocumentList } from './data/useDocumentList';

const MAX_PROMPT_COUNT = 200;

/** Returns the published tutor prompts of one kind in the order of their ids. A null `level` is any level. */
export function useTutorPrompts<Prompt>(
  kind: string,
  level: Level | null,
  schema: z.ZodType<Prompt>,
): Resource<Prompt[]> {
  const levelFilters: DocumentFilter[] = level ? [['level', '==', level]] : [];
  return useDocumentList(
    {
      collectionPath: 'tutorPrompts',
      filters: [['isPublished', '==', true], ['kind', '==', kind], ...levelFilters],
      limit: MAX_PROMPT_COUNT,
    },
    schema,
  );
}
