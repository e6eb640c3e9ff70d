import type { z } from 'zod';

import { getErrorCode } from '@/domain/AppError';
import { identifierSchema } from '@/domain/identifier';
import type { Resource } from '@/hooks/data/Resource';
import { useDocument } from '@/hooks/data/useDocument';

/** Reads the prompt that a URL names. An invalid id, and a document that the rules hide, read as absent. */
export function useSourceDocument<Data>(
  collection: string,
  sourceId: string,
  schema: z.ZodType<Data>,
): Resource<Data | null> {
  const isValidId = identifierSchema.safeParse(sourceId).success;
  const resource = useDocument(isValidId ? `${collection}/${sourceId}` : null, schema);
  return isValidId && getErrorCode(resource.error) !== 'accessDenied'
    ? resource
    : { ...resource, data: null };
}
