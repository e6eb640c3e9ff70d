import { isTypedAnswerAccepted } from './typedAnswer';

test.each([
  ['o’clock', "o'clock"],
  ['ａｐｐｌｅ', 'apple'],
  ['Apple ', 'apple'],
  ['grown\u3000 on me', 'grown on me'],
  ['It is late。', 'It is late.'],
  ['“apple”', 'apple'],
  ['well–known', 'well-known'],
  ['\uFEFFapple\r\n', 'apple'],
])('accepts %j for %j', (text, answer) => {
  expect(isTypedAnswerAccepted(text, [answer])).toBe(true);
});

test.each([
  ['apples', 'apple'],
  ['its', "it's"],
  ['every day', 'everyday'],
  ['', 'apple'],
])('rejects %j for %j', (text, answer) => {
  expect(isTypedAnswerAccepted(text, [answer])).toBe(false);
});
