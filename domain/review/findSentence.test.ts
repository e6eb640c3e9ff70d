import { findSentence } from './findSentence';

const paragraph = 'Tea is popular. “Really?” asked Mr. Lin. “It costs 1.5 dollars!” We paid.';

test.each([
  ['Tea', 'Tea is popular.'],
  ['Lin', '“Really?” asked Mr. Lin.'],
  ['dollars', '“It costs 1.5 dollars!”'],
  ['We', 'We paid.'],
])('finds the sentence around "%s"', (word, expected) => {
  expect(findSentence(paragraph, paragraph.indexOf(word))).toBe(expected);
});
