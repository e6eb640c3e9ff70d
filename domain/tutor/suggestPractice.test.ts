import type { Level } from '@/domain/level';
import { DAY_MS } from '@/domain/time/duration';
import type { Goal } from '@/domain/user/userProfile';

import { suggestPractice, updateErrorHistory } from './suggestPractice';

function listWeekTypes(level: Level, goal: Goal) {
  const types = Array.from(
    { length: 7 },
    (_, dayIndex) => suggestPractice(level, goal, [], (dayIndex + 1) * DAY_MS).type,
  );
  return [...new Set(types)].sort();
}

test('the most frequent recent error is suggested', () => {
  const suggestion = suggestPractice(
    'upper',
    'work',
    ['article', 'tense', 'article', 'tense', 'tense'],
    DAY_MS,
  );
  expect(suggestion).toEqual({ type: 'translation', focus: 'tense' });
});

test('an exam learner alternates between translation and essays', () => {
  expect(listWeekTypes('intermediate', 'exam')).toEqual(['essay', 'translation']);
});

test('a beginner is never sent to an essay', () => {
  expect(listWeekTypes('beginner', 'work')).toEqual(['speaking', 'translation']);
});

test('a text without errors forgets the oldest error', () => {
  expect(updateErrorHistory(['tense', 'article'], [])).toEqual(['tense']);
});

test('an error that no prompt trains is not recorded', () => {
  expect(updateErrorHistory([], [{ category: 'spelling' }, { category: 'tense' }])).toEqual(['tense']);
});
