import { articleParagraphSchema } from '@/domain/article/articleParagraph';
import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';

import { renderParagraphs } from './renderParagraphs';

const glossaryIndex = createGlossaryIndex([
  { term: 'catch on', kk: null, partOfSpeech: 'phrase', zh: '受歡迎', forms: [], audioKey: null },
]);

function render(storedParagraph: object): string {
  const paragraph = articleParagraphSchema.parse({ en: '', zh: '翻譯', ...storedParagraph });
  const context = { pageIndex: 0, glossaryIndex, keyTerms: new Set<string>(), areTranslationsShown: false };
  return renderParagraphs([paragraph], { ...context, language: 'en' }).html;
}

const removeSpans = (html: string) => html.replace(/<\/?span[^>]*>/g, '');

test('keeps the formatting around the words', () => {
  const html = '<h2>Tea &amp; milk</h2>\n<ul>\n<li>It is <i>sweet</i>.</li>\n</ul>';
  expect(removeSpans(render({ html }))).toContain(html);
});

test('shows a paragraph that was stored without the html field', () => {
  expect(removeSpans(render({ en: 'Write <b> here.' }))).toContain('Write &lt;b&gt; here.');
});

test.each(['<script>', '<b onclick=run()>', '<img src=x>'])('shows a stored %s as text', (tag) => {
  expect(removeSpans(render({ html: tag }))).toContain(`&lt;${tag.slice(1, -1)}&gt;`);
});

test('both pieces of a phrase that a tag divides select the phrase', () => {
  const startIndexes = render({ html: 'It <b>caught</b> on' }).matchAll(/startIndex&quot;:(\d+)/g);
  expect(Array.from(startIndexes, (match) => match[1])).toEqual(['0', '3', '3']);
});

test("puts a paragraph's picture above it", () => {
  expect(render({ en: 'Tea', pictureKey: 'tea.webp' })).toMatch(/data-media-key="tea.webp"[^]*Tea/);
});
