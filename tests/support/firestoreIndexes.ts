import type { DocumentQuery } from '@/domain/database/documentQuery';
import { fieldOverrides, indexes } from '@/firestore.indexes.json';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

function hasSingleFieldIndex(collectionId: string, fieldName: string): boolean {
  return !fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collectionId && [fieldName, '*'].includes(fieldPath),
  );
}

function hasCompositeIndex(
  collectionId: string,
  equalityFields: string[],
  orderBy: [string, string],
): boolean {
  const order = orderBy[1] === 'asc' ? 'ASCENDING' : 'DESCENDING';
  return indexes.some(({ collectionGroup, fields }) => {
    const lastField: { fieldPath: string; order?: string } | undefined = fields.at(-1);
    const leadingFields = fields.slice(0, -1).map(({ fieldPath }) => fieldPath);
    return (
      collectionGroup === collectionId &&
      lastField?.fieldPath === orderBy[0] &&
      lastField.order === order &&
      leadingFields.sort().join() === [...equalityFields].sort().join()
    );
  });
}

/** Returns true if firestore.indexes.json serves `query`. The emulator runs a query without checking that. */
export function isQueryIndexed({ collectionPath, filters = [], orderBy }: DocumentQuery): boolean {
  const collectionId = collectionPath.split('/').at(-1) ?? '';
  const equalityFields = filters.flatMap(([name, operator]) =>
    EQUALITY_OPERATORS.includes(operator) ? name : [],
  );
  const rangeField = filters.find(([name]) => !equalityFields.includes(name))?.[0];
  const order: DocumentQuery['orderBy'] = orderBy ?? (rangeField ? [rangeField, 'asc'] : undefined);

  // Firestore merges single-field indexes for equality filters, unless the query also sorts.
  if (!order) return equalityFields.every((name) => hasSingleFieldIndex(collectionId, name));
  if (rangeField && rangeField !== order[0]) return false;
  if (equalityFields.length === 0) return hasSingleFieldIndex(collectionId, order[0]);
  return hasCompositeIndex(collectionId, equalityFields, order);
}

/** The queries of the running screen test that Firestore would refuse. Each test must end with none. */
export const unindexedQueries: DocumentQuery[] = [];
