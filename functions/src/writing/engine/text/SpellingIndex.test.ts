import fc from 'fast-check';

import { SpellingIndex } from './SpellingIndex';

const wordArbitrary = fc.stringMatching(/^[abest]{1,6}$/);

it.each([
  ['the same word', 'friend', 0],
  ['a transposition', 'freind', 0.6],
  ['a doubled letter', 'friennd', 0.4],
  ['a missing vowel', 'frend', 0.7],
])('gives the cost of %s', (_description, typed, cost) => {
  expect(new SpellingIndex(['friend']).findWords(typed, 1)).toEqual([
    { word: 'friend', cost: expect.closeTo(cost) },
  ]);
});

it('finds the same words with a cost limit as a full search does', () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(wordArbitrary, { minLength: 20, maxLength: 40 }),
      wordArbitrary,
      (vocabulary, typed) => {
        const index = new SpellingIndex(vocabulary);

        expect(index.findWords(typed, 1.5)).toEqual(
          index.findWords(typed, Infinity).filter(({ cost }) => cost <= 1.5),
        );
      },
    ),
    { seed: 1 },
  );
});
