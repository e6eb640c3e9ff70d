import { z } from 'zod';

import {
  evaluateQuery,
  splitDocumentPath,
  type DocumentQuery,
  type StoredDocument,
} from '@/domain/database/documentQuery';
import { mapTimestampFields, timestampSchema, type DocumentData } from '@/domain/time/timestampFields';

export const queuedWriteSchema = z.discriminatedUnion('operation', [
  z.object({ operation: z.literal('merge'), path: z.string(), data: z.record(z.string(), z.unknown()) }),
  z.object({ operation: z.literal('delete'), path: z.string(), deletedAt: timestampSchema }),
]);
export type QueuedWrite = z.infer<typeof queuedWriteSchema>;

function isMap(value: unknown): value is DocumentData {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Merges as Firestore's `merge` option does: maps field by field, everything else by replacement. */
function mergeData(base: DocumentData, changes: DocumentData): DocumentData {
  const merged = { ...base };
  for (const [fieldName, value] of Object.entries(changes)) {
    const baseValue = base[fieldName];
    merged[fieldName] = isMap(baseValue) && isMap(value) ? mergeData(baseValue, value) : value;
  }
  return merged;
}

/** Returns the time that orders `write` against other devices' writes, or null if it is exempt. */
function getWriteTime(write: QueuedWrite): number | null {
  if (write.operation === 'delete') return write.deletedAt;
  return typeof write.data.updatedAt === 'number' ? write.data.updatedAt : null;
}

export function isExemptWrite(write: QueuedWrite): boolean {
  return getWriteTime(write) === null;
}

/**
 * Returns the key under which writes coalesce. An exempt merge stays apart from a timestamped one,
 * because the server may refuse the second and must still accept the first.
 */
export function getCoalescingKey(write: QueuedWrite): string {
  const kind = isExemptWrite(write) ? 'exempt' : write.operation;
  return `${write.path}#${kind}`;
}

/** Returns one write with the effect of two that have the same coalescing key. */
export function coalesceWrites(earlier: QueuedWrite, later: QueuedWrite): QueuedWrite {
  const areMerges = earlier.operation === 'merge' && later.operation === 'merge';
  return areMerges ? { ...later, data: mergeData(earlier.data, later.data) } : later;
}

/** Limits the write's own time to `now`, because the rules refuse a time from a clock that ran fast. */
export function clampWriteTime(write: QueuedWrite, now: number): QueuedWrite {
  if (write.operation === 'delete') return { ...write, deletedAt: Math.min(write.deletedAt, now) };
  // `dueAt` is a schedule, which lies in the future by design; the other times record past events.
  const { dueAt, ...eventData } = write.data;
  const clampedData = mapTimestampFields(eventData, (value) => Math.min(Number(value), now));
  return { ...write, data: { ...write.data, ...clampedData } };
}

/** Returns the document as it will be once the server has handled `write`. The latest time wins. */
export function applyWrite(storedDocument: StoredDocument | null, write: QueuedWrite): StoredDocument | null {
  const writeTime = getWriteTime(write);
  if (writeTime !== null && writeTime < Number(storedDocument?.updatedAt ?? 0)) return storedDocument;
  if (write.operation === 'delete') return null;
  return { ...mergeData(storedDocument ?? {}, write.data), id: splitDocumentPath(write.path).id };
}

/** Returns the result of `query` as it will be once the server has handled `writes`. */
export function applyWritesToList(
  storedDocuments: StoredDocument[],
  query: DocumentQuery,
  writes: readonly QueuedWrite[],
): StoredDocument[] {
  const relevantWrites = writes.filter(
    (write) => splitDocumentPath(write.path).collectionPath === query.collectionPath,
  );
  if (relevantWrites.length === 0) return storedDocuments;

  const documentsById = new Map(storedDocuments.map((storedDocument) => [storedDocument.id, storedDocument]));
  for (const write of relevantWrites) {
    const { id } = splitDocumentPath(write.path);
    const updatedDocument = applyWrite(documentsById.get(id) ?? null, write);
    if (updatedDocument) documentsById.set(id, updatedDocument);
    else documentsById.delete(id);
  }
  return evaluateQuery(documentsById.values(), query);
}
