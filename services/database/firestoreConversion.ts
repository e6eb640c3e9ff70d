import {
  collection,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';

import type { DocumentQuery, StoredDocument } from '@/domain/database/documentQuery';
import { isTimestampField, mapTimestampFields, type DocumentData } from '@/domain/time/timestampFields';

export function convertToFirestoreData(data: DocumentData): DocumentData {
  return mapTimestampFields(data, (value) => Timestamp.fromMillis(Number(value)));
}

export function convertToStoredDocument(snapshot: DocumentSnapshot): StoredDocument {
  const data = mapTimestampFields(snapshot.data() ?? {}, (value) =>
    Math.round((value as Timestamp).toMillis()),
  );
  return { ...data, id: snapshot.id };
}

function convertToFirestoreValue(fieldName: string, value: unknown): unknown {
  return isTimestampField(fieldName) && typeof value === 'number' ? Timestamp.fromMillis(value) : value;
}

function createOrderConstraints(documentQuery: DocumentQuery): QueryConstraint[] {
  const cursor = documentQuery.startAfter;
  if (!documentQuery.orderBy) return cursor ? [orderBy(documentId()), startAfter(cursor.id)] : [];

  const [fieldName, direction] = documentQuery.orderBy;
  // The id breaks ties, so that a page boundary between equal values skips no document.
  const order = [orderBy(fieldName, direction), orderBy(documentId(), direction)];
  return cursor ? [...order, startAfter(convertToFirestoreValue(fieldName, cursor.value), cursor.id)] : order;
}

export function convertToFirestoreQuery(firestore: Firestore, documentQuery: DocumentQuery): Query {
  const filters = (documentQuery.filters ?? []).map(([fieldName, operator, value]) =>
    where(fieldName, operator, convertToFirestoreValue(fieldName, value)),
  );
  return query(
    collection(firestore, documentQuery.collectionPath),
    ...filters,
    ...createOrderConstraints(documentQuery),
    ...(documentQuery.limit === undefined ? [] : [limit(documentQuery.limit)]),
  );
}
