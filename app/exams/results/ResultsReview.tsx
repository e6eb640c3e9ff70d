import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { EmptyState, SectionHeader } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { Attempt } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import type { Question } from '@/domain/exams/question';
import { filterQuestions, type ReviewFilter } from '@/domain/exams/reviewFilter';
import { getItemOutcome } from '@/domain/exams/scoreAttempt';
import { useDictionary } from '@/hooks/useDictionary';

import { QuestionGrid } from '../question/QuestionGrid';
import { OUTCOME_APPEARANCES } from './outcomeAppearance';
import { ReviewFilterControl } from './ReviewFilterControl';

export function EmptyFilterState({ filter, isInline }: { filter: ReviewFilter; isInline?: boolean }) {
  const strings = useDictionary(examResultsDictionary);
  return (
    <EmptyState
      isInline={isInline}
      illustration={filter === 'wrong' ? 'party-popper' : 'bookmark'}
      title={strings.emptyFilters[filter]}
    />
  );
}

/** The grid of outcomes on the Results screen. A cell opens its question in the review. */
export function ResultsReview({ attempt, questions }: { attempt: Attempt; questions: Question[] }) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const filteredQuestions = filterQuestions(attempt, questions, filter);

  function getAppearance(item: ExamItem) {
    const outcome = getItemOutcome(item, attempt.itemPoints);
    return { ...OUTCOME_APPEARANCES[outcome], description: strings.outcomes[outcome] };
  }

  return (
    <>
      <SectionHeader title={strings.reviewTitle} />
      <ReviewFilterControl attempt={attempt} questions={questions} value={filter} onChange={setFilter} />
      {filteredQuestions.length === 0 && <EmptyFilterState filter={filter} isInline />}
      <QuestionGrid
        questions={filteredQuestions}
        flags={attempt.flags}
        getAppearance={getAppearance}
        onSelect={(itemId) => navigation.navigate('ExamReview', { attemptId: attempt.id, itemId, filter })}
      />
    </>
  );
}
