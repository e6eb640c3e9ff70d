import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';

import type { Attempt } from '@/domain/exams/attempt';
import type { Question } from '@/domain/exams/question';
import { filterQuestions, REVIEW_FILTERS, type ReviewFilter } from '@/domain/exams/reviewFilter';

export type ReviewParams = { attemptId: string; itemId?: string; filter?: ReviewFilter };

/** The review's filter and question. Both are route parameters, so that a reload or a link returns to them. */
export function useReviewPosition(
  attempt: Attempt,
  allQuestions: Question[] | undefined,
  params: ReviewParams,
) {
  const { setParams } = useNavigation<NavigationProp<{ ExamReview: ReviewParams }, 'ExamReview'>>();
  const filter = REVIEW_FILTERS.find((name) => name === params.filter) ?? 'all';
  const questions = useMemo(
    () => filterQuestions(attempt, allQuestions ?? [], filter),
    [attempt, allQuestions, filter],
  );
  const index = Math.max(
    0,
    questions.findIndex(({ item }) => item.id === params.itemId),
  );

  // A blank in a passage may lead to an item that the filter leaves out.
  const selectItem = useCallback(
    (itemId: string) =>
      setParams({ itemId, filter: questions.some(({ item }) => item.id === itemId) ? filter : 'all' }),
    [setParams, questions, filter],
  );

  return {
    filter,
    questions,
    index,
    selectItem,
    setFilter: (newFilter: ReviewFilter) => setParams({ filter: newFilter }),
    moveBy(offset: number): void {
      const question = questions[index + offset];
      if (question) selectItem(question.item.id);
    },
  };
}
