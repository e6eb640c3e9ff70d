import { useNavigation } from '@react-navigation/native';
import { useCallback, useDeferredValue, useState } from 'react';

import { SectionHeader } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { Attempt } from '@/domain/exams/attempt';
import type { Question } from '@/domain/exams/question';
import { filterQuestions, type ReviewFilter } from '@/domain/exams/reviewFilter';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { QuestionGrid, useGridColumnCount } from '../question/QuestionGrid';
import { EmptyFilterState } from './EmptyFilterState';
import { MistakePreview } from './MistakePreview';
import { ReviewFilterControl } from './ReviewFilterControl';
import { useOutcomeAppearance } from './useOutcomeAppearance';

/** The rows that are rendered together with the score. The others follow it. */
const INITIAL_ROW_COUNT = 4;

/** The grid of outcomes on the Results screen. A cell opens its question in the review. */
export function ResultsReview({ attempt, questions }: { attempt: Attempt; questions: Question[] }) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const getAppearance = useOutcomeAppearance(attempt);
  const columnCount = useGridColumnCount();
  const { isMedium } = useLayout();
  const [filter, setFilter] = useState<ReviewFilter>('all');
  const cellCount = useDeferredValue(Infinity, INITIAL_ROW_COUNT * columnCount);
  const filteredQuestions = filterQuestions(attempt, questions, filter);
  const attemptId = attempt.id;
  const openItem = useCallback(
    (itemId: string) => navigation.navigate('ExamReview', { attemptId, itemId, filter }),
    [navigation, attemptId, filter],
  );

  return (
    <>
      <SectionHeader title={strings.reviewTitle} />
      <ReviewFilterControl attempt={attempt} questions={questions} value={filter} onChange={setFilter} />
      {filteredQuestions.length === 0 ? (
        <EmptyFilterState filter={filter} isInline />
      ) : (
        <QuestionGrid
          questions={filteredQuestions.slice(0, cellCount)}
          columnCount={columnCount}
          getAppearance={getAppearance}
          onSelect={openItem}
        />
      )}
      {isMedium && <MistakePreview attempt={attempt} questions={filteredQuestions} onSelect={openItem} />}
    </>
  );
}
