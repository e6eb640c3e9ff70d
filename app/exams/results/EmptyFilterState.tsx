import { EmptyState } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { ReviewFilter } from '@/domain/exams/reviewFilter';
import { useDictionary } from '@/hooks/useDictionary';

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
