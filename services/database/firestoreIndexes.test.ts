import type { DocumentQuery } from '@/domain/database/documentQuery';
import { isQueryIndexed } from '@/tests/support/firestoreIndexes';

const issuesQuery: DocumentQuery = {
  collectionPath: 'issues',
  filters: [
    ['level', '==', 'upper'],
    ['isPublished', '==', true],
  ],
  orderBy: ['month', 'desc'],
};

test.each<[string, DocumentQuery]>([
  ['a composite index', issuesQuery],
  ['equality filters alone', { ...issuesQuery, orderBy: undefined }],
  ['one sorted field', { collectionPath: 'users/a/essays', orderBy: ['updatedAt', 'desc'] }],
])('a query with %s is indexed', (_description, query) => expect(isQueryIndexed(query)).toBe(true));

test.each<[string, DocumentQuery]>([
  ['the opposite order', { ...issuesQuery, orderBy: ['month', 'asc'] }],
  ['fewer filters than the index', { ...issuesQuery, filters: [['level', '==', 'upper']] }],
  ['an exempted field', { collectionPath: 'lessonContents', filters: [['isPublished', '==', true]] }],
])('a query with %s is not indexed', (_description, query) => expect(isQueryIndexed(query)).toBe(false));
