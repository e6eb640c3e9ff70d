import { createGlossaryIndex } from '@/domain/glossary/glossaryIndex';

import { articleParagraphSchema } from './articleParagraph';
import { listParagraphWords } from './paragraphWords';

function getSentence(word: string, storedParagraph: { en: string; html?: string }) {
  const paragraph = articleParagraphSchema.parse({ zh: '翻譯', ...storedParagraph });
  return listParagraphWords(paragraph, createGlossaryIndex([])).find(({ text }) => text === word)?.sentence;
}

test('a one-sentence paragraph gives the sentence its translation', () => {
  expect(getSentence('rise', { en: 'Lanterns rise.' })).toEqual({ en: 'Lanterns rise.', zh: '翻譯' });
});

test('a sentence of a longer paragraph has no translation', () => {
  expect(getSentence('cheer', { en: 'Lanterns rise. We cheer.' })).toEqual({ en: 'We cheer.', zh: null });
});

test('a heading is not part of the sentence that follows it', () => {
  const paragraph = {
    en: 'At night\nLanterns rise.',
    html: '<h2>At night</h2>\n<p>Lanterns <b>rise</b>.</p>',
  };
  expect(getSentence('rise', paragraph)?.en).toBe('Lanterns rise.');
});
