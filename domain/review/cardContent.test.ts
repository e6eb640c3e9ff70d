import { getQueryTokens, matchesQueryTokens } from '@/domain/content/searchTokens';
import { CORRECTION_CONTENT, createWordContent, EXAM_ITEM_CONTENT } from '@/tests/support/reviewFixtures';

import { checkResponse, EMPTY_RESPONSE } from './cardResponse';
import { createCardSearchTokens, getCardTitle } from './cardText';
import type { ReviewContent } from './reviewCard';

const checkText = (content: ReviewContent, text: string) =>
  checkResponse(content, { ...EMPTY_RESPONSE, text });

describe('checkResponse', () => {
  test.each([
    [[2, 0], 'correct'],
    [[0], 'incorrect'],
    [[0, 1, 2], 'incorrect'],
  ])('the options %j of a multiple-choice item are %s', (optionIndexes, expectedVerdict) => {
    const content = { ...EXAM_ITEM_CONTENT, answerIndexes: [0, 2] };
    expect(checkResponse(content, { text: '', optionIndexes })).toBe(expectedVerdict);
  });

  test.each(['o’clock', 'ａｐｐｌｅ', 'Apple '])('a typed item accepts %j', (text) => {
    const content = { ...EXAM_ITEM_CONTENT, options: [], answerTexts: ["o'clock", 'apple'] };
    expect(checkText(content, text)).toBe('correct');
  });

  test('another wording of a correction is left for the learner to rate', () => {
    expect(checkText(CORRECTION_CONTENT, 'He takes the bus to school.')).toBeNull();
  });

  test('repeating a mistake of letter case is not correct', () => {
    const content: ReviewContent = {
      kind: 'correction',
      original: 'i agree.',
      corrected: 'I agree.',
      reasons: [],
    };
    expect(checkText(content, 'i agree.')).toBeNull();
  });
});

test('a cloze item is named by the sentence with its blank', () => {
  const content = {
    ...EXAM_ITEM_CONTENT,
    stem: '',
    passage: 'Bees make honey. Cows ______ grass. Birds sing.',
  };
  expect(getCardTitle(content)).toBe('Cows ______ grass.');
});

test.each<[string, ReviewContent]>([
  ['ＬＡＮ', createWordContent('lantern', '天燈')],
  ['天燈', createWordContent('lantern', '天燈')],
  ['raining umbrella', EXAM_ITEM_CONTENT],
  ['goes', CORRECTION_CONTENT],
])('a search for %j finds its card', (searchText, content) => {
  expect(matchesQueryTokens(createCardSearchTokens(content), getQueryTokens(searchText))).toBe(true);
});
