import { findAnswerIndex } from './findAnswerIndex';

it.each([
  ['an option is inserted above it', ['milk', 'tea', 'juice', 'water'], 2],
  ['an option above it is removed', ['juice', 'water'], 0],
  ['it is reworded', ['tea', 'juices', 'water'], 1],
  ['it is removed', ['tea', 'water'], null],
  ['all options are replaced', ['red', 'green', 'blue'], null],
])('follows the answer when %s', (_description, nextOptions, expectedIndex) => {
  expect(findAnswerIndex(1, ['tea', 'juice', 'water'], nextOptions)).toBe(expectedIndex);
});
