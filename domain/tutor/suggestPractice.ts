import { z } from 'zod';

import type { Level } from '@/domain/level';
import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDayStart } from '@/domain/time/taipeiTime';
import type { Goal } from '@/domain/user/userProfile';
import { errorCategorySchema, type ErrorCategory, type WritingError } from '@/domain/writing/writingError';

const RECENT_ERROR_COUNT = 8;
const MIN_REPEAT_COUNT = 2;

/** The kinds of error that translation prompts train. */
const TRAINABLE_CATEGORIES: ErrorCategory[] = [
  'tense',
  'agreement',
  'verbForm',
  'article',
  'nounNumber',
  'preposition',
  'sentenceStructure',
];

/** The server's field of `users/{uid}` that the suggestion follows, so that Home needs no further read. */
export const errorHistorySchema = z.object({
  recentErrorCategories: z.array(errorCategorySchema).default([]),
});

export type PracticeSuggestion =
  { type: 'translation'; focus: ErrorCategory | null } | { type: 'essay' | 'speaking' };

const ROTATIONS: Record<Goal, PracticeSuggestion['type'][]> = {
  general: ['translation', 'speaking'],
  exam: ['translation', 'essay'],
  work: ['speaking', 'translation', 'essay'],
};

/** Returns the history after a graded text, newest first. A text without errors forgets the oldest one. */
export function updateErrorHistory(
  history: ErrorCategory[],
  errors: Pick<WritingError, 'category'>[],
): ErrorCategory[] {
  if (errors.length === 0) return history.slice(0, -1);
  const categories = errors
    .map(({ category }) => category)
    .filter((category) => TRAINABLE_CATEGORIES.includes(category));
  return [...categories, ...history].slice(0, RECENT_ERROR_COUNT);
}

/** Returns the categories that translations train, the most often missed first, then the latest missed. */
export function rankCategories(history: ErrorCategory[]): { category: ErrorCategory; errorCount: number }[] {
  return [...new Set([...history, ...TRAINABLE_CATEGORIES])]
    .map((category) => ({ category, errorCount: history.filter((entry) => entry === category).length }))
    .sort((left, right) => right.errorCount - left.errorCount);
}

/** Suggests practice for an error that keeps recurring, and otherwise the day's turn in the goal's rotation. */
export function suggestPractice(
  level: Level,
  goal: Goal,
  history: ErrorCategory[],
  now: number,
): PracticeSuggestion {
  const focus = rankCategories(history).find(({ errorCount }) => errorCount >= MIN_REPEAT_COUNT)?.category;
  if (focus) return { type: 'translation', focus };

  // A beginner is not ready for 120 words.
  const rotation = ROTATIONS[goal].filter((type) => type !== 'essay' || level !== 'beginner');
  const dayIndex = Math.round(getTaipeiDayStart(now) / DAY_MS);
  const type = rotation[dayIndex % rotation.length] ?? 'translation';
  return type === 'translation' ? { type, focus: null } : { type };
}
