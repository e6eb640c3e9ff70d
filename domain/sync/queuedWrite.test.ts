import { applyWrite, applyWritesToList, clampWriteTime, type QueuedWrite } from './queuedWrite';

const createMerge = (id: string, data: Record<string, unknown>): QueuedWrite => ({
  operation: 'merge',
  path: `records/${id}`,
  data,
});

describe('applyWrite', () => {
  test('ignores a write that is older than the document', () => {
    const storedDocument = { id: 'a', value: 'new', updatedAt: 2 };
    expect(applyWrite(storedDocument, createMerge('a', { value: 'old', updatedAt: 1 }))).toBe(storedDocument);
  });

  test('keeps a document that is newer than its deletion', () => {
    const storedDocument = { id: 'a', updatedAt: 2 };
    expect(applyWrite(storedDocument, { operation: 'delete', path: 'records/a', deletedAt: 1 })).toBe(
      storedDocument,
    );
  });

  test('merges maps key by key', () => {
    const updatedDocument = applyWrite(
      { id: 'a', answers: { q1: 0 } },
      createMerge('a', { answers: { q2: 1 } }),
    );
    expect(updatedDocument).toEqual({ id: 'a', answers: { q1: 0, q2: 1 } });
  });
});

describe('applyWritesToList', () => {
  const storedDocuments = [{ id: 'a', isDone: false, updatedAt: 1 }];

  test("puts a new record in the query's order", () => {
    const query = { collectionPath: 'records', orderBy: ['updatedAt', 'desc'] as ['updatedAt', 'desc'] };
    const documents = applyWritesToList(storedDocuments, query, [createMerge('b', { updatedAt: 2 })]);
    expect(documents.map(({ id }) => id)).toEqual(['b', 'a']);
  });

  test('drops a record that no longer matches a filter', () => {
    const writes = [createMerge('a', { isDone: true })];
    expect(
      applyWritesToList(
        storedDocuments,
        { collectionPath: 'records', filters: [['isDone', '==', false]] },
        writes,
      ),
    ).toEqual([]);
  });
});

test('clampWriteTime limits event times and leaves a due date in the future', () => {
  expect(clampWriteTime(createMerge('a', { updatedAt: 9, dueAt: 9 }), 5)).toEqual(
    createMerge('a', { updatedAt: 5, dueAt: 9 }),
  );
});
