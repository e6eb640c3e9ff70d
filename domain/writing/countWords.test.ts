import { countWords } from './countWords';

describe('countWords', () => {
  it.each([
    ['empty text', '  \r\n', 0],
    ['a contraction', "I don't know", 3],
    ['a curly apostrophe', 'I don’t know', 3],
    ['a hyphenated word', 'a well-known café', 3],
    ['a number with separators', 'about 1,000.50 dollars', 3],
    ['words with no space after a comma', 'tea,coffee', 2],
    ['Chinese text', '我喜歡英文。', 0],
    ['English inside Chinese text', '我喜歡bubble tea和咖啡', 2],
    ['full-width letters', 'ａｐｐｌｅ　ｐｉｅ', 2],
    ['emoji and punctuation', '😀 -- !!!', 0],
  ])('counts %s', (_description, text, expectedCount) => {
    expect(countWords(text)).toBe(expectedCount);
  });
});
