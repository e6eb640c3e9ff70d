import fc from 'fast-check';

import { createError } from '@/tests/support/writingFixtures';

import { listCorrections } from './listCorrections';
import { orderTranslationPrompts } from './orderTranslationPrompts';
import { splitAtSpans } from './splitAtSpans';

test('unpracticed prompts come first, led by the focus, and the latest practiced comes last', () => {
  const prompts = [
    { id: 'latest', focus: 'tense' },
    { id: 'older', focus: 'tense' },
    { id: 'new', focus: 'article' },
    { id: 'focused', focus: 'tense' },
  ] as const;
  const orderedPrompts = orderTranslationPrompts([...prompts], ['latest', 'older'], 'tense');
  expect(orderedPrompts.map(({ id }) => id)).toEqual(['focused', 'new', 'older', 'latest']);
});

test('only sentences with errors become corrections', () => {
  const text = 'It was hot. We swim all day! Then we slept.';
  expect(listCorrections(text, [createError(text, 'swim', 'swam')])).toMatchObject([
    { original: 'We swim all day!', corrected: 'We swam all day!' },
  ]);
});

test('the parts of a marked text join to the text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'grapheme', minLength: 4 }),
      fc.integer({ min: 1, max: 3 }),
      (text, end) => {
        const parts = splitAtSpans(text, [
          { span: { start: end, end: end + 1 } },
          { span: { start: 0, end } },
        ]);
        expect(parts.map((part) => part.text).join('')).toBe(text);
      },
    ),
    { seed: 1 },
  );
});
