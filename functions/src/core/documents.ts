import { Timestamp, type DocumentSnapshot, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { z } from 'zod';

import { mapTimestampFields, type DocumentData } from '@/domain/time/timestampFields';

/** Converts `data` for a write: its "...At" milliseconds become Timestamps. Field transforms pass through. */
export function serializeDocument(data: DocumentData): DocumentData {
  return mapTimestampFields(data, (value) =>
    typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

/** Validates the snapshot's fields and its `id` against `schema`. Returns null if the document is absent. */
export function parseDocument<T>(snapshot: QueryDocumentSnapshot, schema: z.ZodType<T>): T;
export function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null;
export function parseDocument<T>(snapshot: DocumentSnapshot, schema: z.ZodType<T>): T | null {
  const data = snapshot.data();
  if (!data) return null;
  const fields = mapTimestampFields(data, (value) => (value instanceof Timestamp ? value.toMillis() : value));
  return schema.parse({ ...fields, id: snapshot.id });
}
