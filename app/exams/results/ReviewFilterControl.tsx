import { SegmentedControl } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { Attempt } from '@/domain/exams/attempt';
import { filterQuestions, REVIEW_FILTERS, type ReviewFilter } from '@/domain/exams/reviewFilter';
import type { Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';

interface ReviewFilterControlProps {
  attempt: Attempt;
  questions: Question[];
  value: ReviewFilter;
  onChange: (filter: ReviewFilter) => void;
}

export function ReviewFilterControl({ attempt, questions, value, onChange }: ReviewFilterControlProps) {
  const strings = useDictionary(examResultsDictionary);
  const options = REVIEW_FILTERS.map((filter) => ({
    value: filter,
    label: `${strings.filters[filter]} ${filterQuestions(attempt, questions, filter).length}`,
  }));
  return <SegmentedControl label={strings.reviewTitle} options={options} value={value} onChange={onChange} />;
}
