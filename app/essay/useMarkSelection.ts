import { useState } from 'react';

import type { EssayFeedback, VocabularyUpgrade } from '@/domain/writing/essayGrade';
import type { WritingError } from '@/domain/writing/writingError';

export type EssayMark = WritingError | VocabularyUpgrade;
type FeedbackTab = 'errors' | 'vocab' | 'structure';

export function isError(mark: EssayMark): mark is WritingError {
  return 'fix' in mark;
}

function overlaps(left: EssayMark, right: EssayMark): boolean {
  return left.span.start < right.span.end && right.span.start < left.span.end;
}

/** Holds the open tab of an essay's feedback and its selected mark. */
export function useMarkSelection({ errors, vocab }: EssayFeedback) {
  const [{ tab, markIndex }, setSelection] = useState({ tab: 'errors' as FeedbackTab, markIndex: 0 });
  const marksByTab: Record<FeedbackTab, EssayMark[]> = { errors, vocab, structure: [] };
  const tabMarks = marksByTab[tab];
  const [preferredMarks, otherMarks] = tab === 'vocab' ? [vocab, errors] : [errors, vocab];

  function selectMark(mark: EssayMark): void {
    const markTab = isError(mark) ? 'errors' : 'vocab';
    setSelection({ tab: markTab, markIndex: marksByTab[markTab].indexOf(mark) });
  }

  return {
    tab,
    tabMarks,
    /** Errors and upgrades together. Where two overlap, that of the open tab. */
    textMarks: [
      ...preferredMarks,
      ...otherMarks.filter((mark) => !preferredMarks.some((preferred) => overlaps(mark, preferred))),
    ],
    selectedMark: tabMarks.at(markIndex),
    selectTab: (nextTab: FeedbackTab) => setSelection({ tab: nextTab, markIndex: 0 }),
    selectMark,
  };
}

export type MarkSelection = ReturnType<typeof useMarkSelection>;
