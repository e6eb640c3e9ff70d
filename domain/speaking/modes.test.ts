import { isModeUnlocked } from './modes';

test('Word is unlocked from the start', () => {
  expect(isModeUnlocked('word', {})).toBe(true);
});

test.each([
  [2, false],
  [3, true],
  [9, true],
])('%i passed Word sessions unlock Repeat: %s', (passCount, expected) => {
  expect(isModeUnlocked('repeat', { word: passCount })).toBe(expected);
});

test('only the mode just before counts', () => {
  expect(isModeUnlocked('free', { word: 9, repeat: 9 })).toBe(false);
});
