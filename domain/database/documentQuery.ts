import type { DocumentData } from '@/domain/time/timestampFields';

/** A document's fields with its id. */
export type StoredDocument = DocumentData & { id: string };

type FieldValue = string | number | boolean | null;

export type DocumentFilter =
  | [fieldName: string, operator: '==' | '<' | '<=' | '>' | '>=' | 'array-contains', value: FieldValue]
  | [fieldName: string, operator: 'in', values: FieldValue[]];

/** The position of a document in a query's order. */
export interface DocumentCursor {
  id: string;
  value: unknown;
}

/** A Firestore query as plain data, so that it can be a cache key and be evaluated on the device. */
export interface DocumentQuery {
  collectionPath: string;
  filters?: DocumentFilter[];
  orderBy?: [fieldName: string, direction: 'asc' | 'desc'];
  limit?: number;
  startAfter?: DocumentCursor;
}

export function splitDocumentPath(path: string): { collectionPath: string; id: string } {
  const separatorIndex = path.lastIndexOf('/');
  return { collectionPath: path.slice(0, separatorIndex), id: path.slice(separatorIndex + 1) };
}

export function getCursor(storedDocument: StoredDocument, { orderBy }: DocumentQuery): DocumentCursor {
  return { id: storedDocument.id, value: orderBy ? storedDocument[orderBy[0]] : null };
}

/** Orders two values of one field. As in Firestore, null comes first. */
function compareValues(left: unknown, right: unknown): number {
  if (left === right) return 0;
  if (left === null) return -1;
  if (right === null) return 1;
  return (left as string | number) < (right as string | number) ? -1 : 1;
}

/** Orders two cursors as Firestore does: by the `orderBy` field, then by id in the same direction. */
export function compareCursors(left: DocumentCursor, right: DocumentCursor, query: DocumentQuery): number {
  const ascendingOrder = compareValues(left.value, right.value) || compareValues(left.id, right.id);
  return query.orderBy?.[1] === 'desc' ? -ascendingOrder : ascendingOrder;
}

function matchesFilter(
  storedDocument: StoredDocument,
  [fieldName, operator, operand]: DocumentFilter,
): boolean {
  const value = storedDocument[fieldName];
  if (operator === '==') return value === operand;
  if (operator === 'in') return operand.includes(value as FieldValue);
  if (operator === 'array-contains') return Array.isArray(value) && value.includes(operand);
  if (typeof value !== typeof operand) return false;
  const order = compareValues(value, operand);
  return { '<': order < 0, '<=': order <= 0, '>': order > 0, '>=': order >= 0 }[operator];
}

/** Returns what Firestore would return for `query` on a collection that holds `storedDocuments`. */
export function evaluateQuery(
  storedDocuments: Iterable<StoredDocument>,
  query: DocumentQuery,
): StoredDocument[] {
  const { filters = [], orderBy, startAfter, limit } = query;
  return [...storedDocuments]
    .filter((candidate) => filters.every((filter) => matchesFilter(candidate, filter)))
    .filter((candidate) => !orderBy || candidate[orderBy[0]] !== undefined)
    .filter((candidate) => !startAfter || compareCursors(getCursor(candidate, query), startAfter, query) > 0)
    .sort((left, right) => compareCursors(getCursor(left, query), getCursor(right, query), query))
    .slice(0, limit);
}
