import type { z } from 'zod';

import { identifierSchema } from '@/domain/identifier';
import { getRecordPath, type RecordCollection } from '@/domain/sync/recordPaths';
import { useSession } from '@/hooks/useSession';

import { useDocument, type DocumentOptions, type DocumentResource } from './useDocument';

/** Reads one of the user's records. `recordId` may come from a URL: an invalid one reads as absent. */
export function useRecord<T>(
  collection: RecordCollection,
  recordId: string | null,
  schema: z.ZodType<T>,
  options?: DocumentOptions,
): DocumentResource<T> {
  const { user } = useSession();
  const validId = identifierSchema.safeParse(recordId).data;
  const resource = useDocument(
    validId ? getRecordPath(user.uid, collection, validId) : null,
    schema,
    options,
  );
  return validId ? resource : { ...resource, data: null };
}
