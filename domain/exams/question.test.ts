import { buildPaper } from '@/tests/support/examFixtures';

import { getBlankSentence, listQuestions } from './question';

const [, firstBlank, secondBlank, itemWithoutBlank] = listQuestions(buildPaper().content, null);

describe('getBlankSentence', () => {
  test('returns only the sentence of the item’s blank', () => {
    expect(getBlankSentence(secondBlank!)).toBe('Cows ______ grass.');
  });

  test('shows another blank of the sentence by its number', () => {
    const group = { ...firstBlank!.group, passage: 'Bees {{1}} honey and cows {{2}} grass.' };
    expect(getBlankSentence({ ...firstBlank!, group })).toBe('Bees ______ honey and cows (3) grass.');
  });

  test('is empty for an item without a blank', () => {
    expect(getBlankSentence(itemWithoutBlank!)).toBe('');
  });
});
