import { createSearchTokens, getQueryTokens, matchesQueryTokens } from './searchTokens';

const searchTokens = createSearchTokens(['Taipei’s Café Photographers', '臺北的夜市美食']);

it.each([
  'TAIPEI',
  'tai',
  "taipei's",
  'cafe',
  'ｃａｆｅ',
  'photographers',
  '夜',
  '夜市',
  '台北',
  '夜市美食',
  'cafe 美食',
])('matches the query "%s"', (query) =>
  expect(matchesQueryTokens(searchTokens, getQueryTokens(query))).toBe(true),
);

it.each(['tainan', 'pei', '市夜', 'cafe 早餐'])('does not match the query "%s"', (query) => {
  expect(matchesQueryTokens(searchTokens, getQueryTokens(query))).toBe(false);
});

it('puts the most selective token of a query first', () => {
  expect(getQueryTokens('a night market')[0]).toBe('market');
});

it('finds no token in punctuation', () => {
  expect(getQueryTokens(' ？! ')).toEqual([]);
});
