import { findUnknownWords, parsePrompt } from './parsePrompt';

function getReadings(word: string): string[] {
  return parsePrompt(word)[0]!.pronunciations.map((phones) => phones.map(({ phone }) => phone).join(' '));
}

test.each([
  ['Hello,  world!\r\n', ['Hello,', 'world!']],
  ['Wait — what?', ['Wait', 'what?']],
  ['Well,maybe', ['Well,', 'maybe']],
])('splits %j into words as written', (text, expected) => {
  expect(parsePrompt(text).map((word) => word.text)).toEqual(expected);
});

test.each([
  ['O’CLOCK', "o'clock"],
  ['ａｐｐｌｅ', 'apple'],
  ['“Café!”', 'cafe'],
  ['\uFEFFtea', 'tea'],
  ['7', 'seven'],
  ['3rd', 'third'],
])('pronounces %s like %s', (word, plainWord) => {
  expect(getReadings(word)).toEqual(getReadings(plainWord));
});

test.each([
  ['the', 'DH IY'],
  ['tea-cup', 'T IY K AH P'],
  ['1990', 'N AY N T IY N N AY N T IY'],
  ['1,000', 'W AH N TH AW Z AH N D'],
  ["noodle's", 'N UW D AH L Z'],
  ["giraffe's", 'JH ER AE F S'],
  ["sandwich's", 'S AE N D W IH CH IH Z'],
  ['Aalen', 'AE L AH N'],
])('accepts %s as %s', (word, reading) => {
  expect(getReadings(word)).toContain(reading);
});

test('keeps the stress of vowels', () => {
  expect(parsePrompt('ago')[0]!.pronunciations[0]!.map(({ stress }) => stress)).toEqual([0, null, 1]);
});

test('finds the words that have no pronunciation', () => {
  expect(findUnknownWords('We visited Pingxi and 九份 on day 2.')).toEqual(['Pingxi', '九份']);
});
