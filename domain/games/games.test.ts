import seedrandom from 'seedrandom';

import { createWordList } from '@/tests/support/reviewFixtures';

import { checkSpelling } from './checkSpelling';
import { createBoards, isBoardComplete, matchPair } from './matchingBoard';
import { selectRoundWords } from './roundWords';

const random = seedrandom('games');
const synonyms = createWordList({ journey: '旅程；旅行', trip: '旅行' });
const [journey, trip] = [synonyms[0]!, synonyms[1]!];

function createNumberedWords(wordCount: number) {
  return createWordList(
    Object.fromEntries(Array.from({ length: wordCount }, (_, index) => [`word${index}`, `意思${index}`])),
  );
}

describe('selectRoundWords', () => {
  test('draws 10 different words', () => {
    expect(new Set(selectRoundWords(createNumberedWords(20), random)).size).toBe(10);
  });

  test('takes all of a short list, synonyms included', () => {
    expect(selectRoundWords(synonyms, random)).toHaveLength(2);
  });

  test('takes only one of two synonyms when the list is long enough', () => {
    const words = selectRoundWords([...synonyms, ...createNumberedWords(9)], random);
    expect(words.filter((entry) => synonyms.includes(entry))).toHaveLength(1);
  });

  test('takes a word that is listed twice only once', () => {
    expect(selectRoundWords(createWordList({ charge: '充電', Charge: '收費' }), random)).toHaveLength(1);
  });
});

describe('matching', () => {
  test.each([
    [10, [5, 5]],
    [6, [3, 3]],
    [2, [2]],
  ])('%i words make boards of %j', (wordCount, expectedSizes) => {
    const boards = createBoards(createNumberedWords(wordCount), random);
    expect(boards.map(({ words }) => words.length)).toEqual(expectedSizes);
  });

  test('refuses the meaning of an unrelated word', () => {
    const words = createNumberedWords(2);
    expect(matchPair(createBoards(words, random)[0]!, words[0]!, words[1]!)).toBeNull();
  });

  test("accepts a synonym's meaning, and the board can still be completed", () => {
    const board = matchPair(createBoards(synonyms, random)[0]!, journey, trip)!;
    expect(isBoardComplete(matchPair(board, trip, trip)!)).toBe(true);
  });

  test("a synonym's meaning is matched at the position that was tapped", () => {
    const board = { words: synonyms, meanings: [journey, trip], matchedEntries: [] };
    expect(matchPair(board, journey, trip)?.meanings).toEqual([trip, journey]);
  });
});

describe('checkSpelling', () => {
  test.each([
    ['o’clock', "o'clock"],
    ['ａｐｐｌｅ', 'apple'],
    ['Apple ', 'apple'],
  ])('%j matches %j', (text, word) => {
    const wordList = createWordList({ [word]: '意思' });
    expect(checkSpelling(text, wordList[0]!, wordList)).toBe('correct');
  });

  test.each([
    ['jorney', 'incorrect'],
    ['trip', 'synonym'],
    ['ㄌㄩˇ', 'notEnglish'],
    ['旅程', 'notEnglish'],
  ])('%j for "journey" is %s', (text, expectedVerdict) => {
    expect(checkSpelling(text, journey, synonyms)).toBe(expectedVerdict);
  });

  test("accepts the inflected form that fills the example's blank", () => {
    const entry = { ...journey, example: { en: 'Long journeys tire me.', zh: '' } };
    expect(checkSpelling('journeys', entry, [entry])).toBe('correct');
  });
});
