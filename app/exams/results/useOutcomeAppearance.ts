import { useCallback } from 'react';

import { examResultsDictionary } from '@/constants/i18n/examResults';
import type { Attempt } from '@/domain/exams/attempt';
import type { ExamItem } from '@/domain/exams/paper';
import { getItemOutcome, type ItemOutcome } from '@/domain/exams/scoreAttempt';
import { useDictionary } from '@/hooks/useDictionary';

import type { CellAppearance } from '../question/QuestionCell';

const OUTCOME_STYLES = {
  correct: { tone: 'success', icon: undefined },
  partial: { tone: 'gold', icon: 'contrast' },
  wrong: { tone: 'error', icon: 'close' },
  ungraded: { tone: 'neutral', icon: 'hourglass-outline' },
} as const satisfies Record<ItemOutcome, Partial<CellAppearance>>;

/** Returns a function that says how an item of a finished attempt is marked. */
export function useOutcomeAppearance({ itemPoints, flags }: Attempt) {
  const { outcomes } = useDictionary(examResultsDictionary);
  return useCallback(
    (item: ExamItem) => {
      const outcome = getItemOutcome(item, itemPoints);
      return {
        ...OUTCOME_STYLES[outcome],
        description: outcomes[outcome],
        isFlagged: flags.includes(item.id),
      };
    },
    [itemPoints, flags, outcomes],
  );
}
