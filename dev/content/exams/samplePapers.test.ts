import { EXAMS, isWritingType } from '@/domain/exams/exam';

import type { SamplePaper } from './SamplePaper';
import { samplePapers } from './samplePapers';

const cases = samplePapers.map((paper) => [paper.id, paper] as const);
const fullPaper = samplePapers.find((paper) => !paper.isShort)!;

function listItems(paper: SamplePaper) {
  return paper.sections.flatMap(({ groups, itemPoints }) =>
    groups.flatMap((group) => group.items.map((item) => ({ points: itemPoints, ...item }))),
  );
}

test('every exam has a paper', () => {
  expect(new Set(samplePapers.map((paper) => paper.exam))).toEqual(new Set(EXAMS));
});

test('the full GSAT paper has 50 objective items', () => {
  expect(listItems(fullPaper).filter((item) => !isWritingType(item.type))).toHaveLength(50);
});

test('the full GSAT paper is worth 100 points', () => {
  expect(listItems(fullPaper).reduce((sum, item) => sum + item.points, 0)).toBe(100);
});

test.each(cases)('%s spreads its keys evenly over the options', (_id, paper) => {
  for (const letters of ['ABC', 'ABCD']) {
    const keys = listItems(paper)
      .filter((item) => item.type === 'single' && item.options?.length === letters.length)
      .map((item) => item.answerLetters);
    const counts = [...letters].map((letter) => keys.filter((key) => key === letter).length);
    expect(Math.max(...counts) - Math.min(...counts)).toBeLessThanOrEqual(2);
  }
});

test.each(cases)('%s uses each option of a bank at most once', (_id, paper) => {
  const groups = paper.sections.flatMap((section) => section.groups).filter((group) => group.optionBank);
  const repeatingGroups = groups.filter(
    ({ items }) => new Set(items.map((item) => item.answerLetters)).size < items.length,
  );
  expect(repeatingGroups).toEqual([]);
});

test('choosing the longest option does little better than guessing', () => {
  const items = samplePapers
    .flatMap(listItems)
    .filter(
      ({ type, options }) =>
        type === 'single' &&
        options?.length &&
        options.every((option) => typeof option === 'string' && option !== ''),
    );
  const longestKeyItems = items.filter(({ options, answerLetters }) => {
    const lengths = (options as string[]).map((option) => option.length);
    return 'ABCD'[lengths.indexOf(Math.max(...lengths))] === answerLetters;
  });
  expect(longestKeyItems.length / items.length).toBeLessThan(0.35);
});
