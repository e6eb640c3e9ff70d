import type { EbookIssue } from '@/domain/content/ebookIssue';
import { listReaderPages } from '@/domain/ebook/readerPages';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';
import { createEbook, PAGE_INDEXES } from '@/tests/support/ebookFixtures';

import type { PageContext } from './PageContext';
import { renderPage } from './renderPage';

const TEXT_FIELDS = 'title titleZh en zh prompt feedback word kk coverKey pictureKey'.split(' ');

function renderPages(ebook: EbookIssue, overrides: Partial<PageContext> = {}): string[] {
  const pages = listReaderPages(ebook);
  const context: PageContext = {
    ebook,
    pages,
    glossaryIndex: createGlossaryIndex(ebook.glossary),
    answers: { tea_one_quiz: { 0: 0 } },
    language: 'en',
    monthLabel: 'March 2026',
    areTranslationsShown: false,
    hasLinks: true,
    ...overrides,
  };
  return pages.map((page, index) => renderPage(page, index, context));
}

test.each(Object.entries(PAGE_INDEXES))("the %s page escapes the editors' text", (_type, pageIndex) => {
  const text = '"><1> & 2';
  const ebook: EbookIssue = JSON.parse(JSON.stringify(createEbook()), (key, value) => {
    if (key === 'options') return [text, text];
    return TEXT_FIELDS.includes(key) ? text : value;
  });
  const html = renderPages(ebook)[pageIndex];
  expect(html).toContain('&quot;&gt;&lt;1&gt; &amp; 2');
  expect(html).not.toContain('<1>');
});

test('an article marks the inflected form of a key word', () => {
  expect(renderPages(createEbook())[PAGE_INDEXES.article]).toMatch(/class="word key-word"[^>]*>Lanterns</);
});

test('the closing page offers no game for an issue without words', () => {
  expect(renderPages(createEbook({ wordList: [] })).at(-1)).not.toContain('Play the vocabulary game');
});

test('a preview has no button to a lesson or the game', () => {
  expect(renderPages(createEbook(), { hasLinks: false }).join()).not.toMatch(/openLesson|openGame/);
});
