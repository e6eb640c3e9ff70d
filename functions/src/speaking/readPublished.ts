import type { Firestore } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { AppError } from '@/domain/AppError';

import { parseDocument } from '../core/documents';

/** Rejects with `notFound` unless `path` is a published document that `schema` accepts. */
export async function readPublished<Data>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Data>,
): Promise<Data> {
  const snapshot = await firestore.doc(path).get();
  // `tutorPrompts` holds several kinds, so the id of another kind is the caller's error.
  const data = snapshot.get('isPublished') ? parseDocument(snapshot, schema.nullable().catch(null)) : null;
  if (data === null) throw new AppError('notFound', `"${path}" is not a published prompt of this mode.`);
  return data;
}
