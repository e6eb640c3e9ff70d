import { createEbook } from '@/tests/support/ebookFixtures';

import { findPageIndex, listReaderPages } from './readerPages';

test('surrounds the published pages with the generated ones', () => {
  const types = listReaderPages(createEbook()).map(({ type }) => type);
  expect(types).toEqual(['cover', 'contents', 'article', 'quiz', 'wordList', 'closing']);
});

test('omits the page of an empty word list', () => {
  expect(listReaderPages(createEbook({ wordList: [] })).map(({ type }) => type)).not.toContain('wordList');
});

test('resolves the id of a removed page to the cover', () => {
  expect(findPageIndex(listReaderPages(createEbook()), 'removed')).toBe(0);
});
