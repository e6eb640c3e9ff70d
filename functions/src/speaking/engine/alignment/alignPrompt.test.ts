import { createPosteriorgram, FRAMES_PER_SYMBOL } from '@/tests/support/speech/createPosteriorgram';

import { parsePrompt } from '../lexicon/parsePrompt';
import { alignPrompt } from './alignPrompt';

/** Returns the start and the end of each word, counted in symbols. */
function getWordSpans(symbols: string, text: string): number[][] {
  const { words } = alignPrompt(createPosteriorgram(symbols), parsePrompt(text));
  return words.map((word) => [word.startFrame / FRAMES_PER_SYMBOL, word.endFrame / FRAMES_PER_SYMBOL]);
}

test('leaves silence out of the words', () => {
  expect(getWordSpans('_ W IY _ _ G OW _', 'we go')).toEqual([
    [1, 3],
    [5, 7],
  ]);
});

test('needs no silence around or between words', () => {
  expect(getWordSpans('W IY G OW', 'we go')).toEqual([
    [0, 2],
    [2, 4],
  ]);
});

test('gives an omitted word no frames', () => {
  expect(getWordSpans('W IY G OW', 'we must go')).toEqual([
    [0, 2],
    [2, 2],
    [2, 4],
  ]);
});

test('leaves a hesitation out of the words', () => {
  expect(getWordSpans('W IY AH M G OW', 'we go')).toEqual([
    [0, 2],
    [4, 6],
  ]);
});

test('gives an unknown word the speech between its neighbors', () => {
  expect(getWordSpans('S IY P IH NG SH IY N AW', 'see Pingxi now')).toEqual([
    [0, 2],
    [2, 7],
    [7, 9],
  ]);
});

test.each(['R IY D', 'R EH D'])('selects the pronunciation %s when it was spoken', (symbols) => {
  const { words } = alignPrompt(createPosteriorgram(symbols), parsePrompt('read'));
  expect(words[0]!.phones.map(({ phone }) => phone).join(' ')).toBe(symbols);
});

test('aligns a prompt that has more phones than the recording has frames', () => {
  expect(getWordSpans('AY', 'I understand everything')).toEqual([
    [0, 1],
    [1, 1],
    [1, 1],
  ]);
});
