import type { Attempt } from './attempt';
import type { Question } from './question';
import { isMistake } from './scoreAttempt';

export const REVIEW_FILTERS = ['all', 'wrong', 'flagged'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

export function filterQuestions(attempt: Attempt, questions: Question[], filter: ReviewFilter): Question[] {
  switch (filter) {
    case 'all':
      return questions;
    case 'wrong':
      return questions.filter(
        ({ item }) => isMistake(item, attempt.itemPoints) || attempt.itemPoints[item.id] === 0,
      );
    case 'flagged':
      return questions.filter(({ item }) => attempt.flags.includes(item.id));
  }
}
