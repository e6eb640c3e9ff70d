import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Screen } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import type { GradedEssay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { EssayActions } from './EssayActions';
import { EssayFootnote } from './EssayFootnote';
import { FeedbackSummary } from './FeedbackSummary';
import { MarkCard } from './MarkCard';
import { MarkedEssay } from './MarkedEssay';
import { MarkPager } from './MarkPager';
import type { EssayMark, MarkSelection } from './useMarkSelection';
import { useScrollToMark } from './useScrollToMark';

/** Below this window height, a footer with both the mark and the actions would hide the essay. */
const MIN_FULL_FOOTER_HEIGHT = 640;

/** The selected mark's card stays in the footer, in view wherever in a long essay the mark is. */
export function SinglePaneResult({ essay, selection }: { essay: GradedEssay; selection: MarkSelection }) {
  const strings = useDictionary(essayDictionary);
  const { height, isMedium } = useLayout();
  const { scrollRef, handleTextLayout, scrollToMark } = useScrollToMark(essay.text);
  const { tab, tabMarks, selectedMark, selectMark } = selection;
  const areActionsInFooter = !selectedMark || height >= MIN_FULL_FOOTER_HEIGHT;

  function stepToMark(mark: EssayMark) {
    selectMark(mark);
    scrollToMark(mark);
  }

  const footer = (
    <>
      {selectedMark && (
        <MarkCard
          mark={selectedMark}
          trailing={<MarkPager marks={tabMarks} selectedMark={selectedMark} onSelect={stepToMark} />}
        />
      )}
      {areActionsInFooter && <EssayActions essay={essay} />}
    </>
  );

  return (
    <Screen title={strings.title} headerTrailing={<QuotaBadge />} footer={footer} scrollRef={scrollRef}>
      <FeedbackSummary essay={essay} selection={selection} />
      {(tab !== 'structure' || isMedium) && (
        <MarkedEssay
          text={essay.text}
          selection={selection}
          onSelect={selectMark}
          onLayout={handleTextLayout}
        />
      )}
      {!areActionsInFooter && <EssayActions essay={essay} />}
      <EssayFootnote essay={essay} selectedMark={selectedMark} />
    </Screen>
  );
}
