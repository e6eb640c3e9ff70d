import type { z } from 'zod';

import type { Resource } from '@/hooks/data/Resource';
import { useDocumentList } from '@/hooks/data/useDocumentList';

const MAX_PROMPT_COUNT = 60;

/** Returns the published scenarios or topics of every level. */
export function usePrompts<Prompt>(
  kind: 'scenario' | 'topic',
  schema: z.ZodType<Prompt>,
): Resource<Prompt[]> {
  return useDocumentList(
    {
      collectionPath: 'tutorPrompts',
      filters: [
        ['isPublished', '==', true],
        ['kind', '==', kind],
      ],
      limit: MAX_PROMPT_COUNT,
    },
    schema,
  );
}
