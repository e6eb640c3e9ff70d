import { useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { QuotaBadge } from '@/components/tutor/QuotaBadge';
import { Screen, Stack, Text } from '@/components/ui';
import { essayDictionary } from '@/constants/i18n/essay';
import { spacing } from '@/constants/layout';
import type { GradedEssay } from '@/domain/writing/essay';
import { useDictionary } from '@/hooks/useDictionary';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { EssayActions } from './EssayActions';
import { EssayFootnote } from './EssayFootnote';
import { FeedbackSummary } from './FeedbackSummary';
import { MarkCard } from './MarkCard';
import { MarkedEssay } from './MarkedEssay';
import { ScrollPane } from './ScrollPane';
import type { EssayMark, MarkSelection } from './useMarkSelection';
import { useScrollToMark } from './useScrollToMark';

/** The essay beside the cards of its marks. Selecting a mark in one pane scrolls the other to it. */
export function TwoPaneResult({ essay, selection }: { essay: GradedEssay; selection: MarkSelection }) {
  const strings = useDictionary(essayDictionary);
  const isMotionReduced = useReducedMotion();
  const { scrollRef: essayPaneRef, handleTextLayout, scrollToMark } = useScrollToMark(essay.text);
  const feedbackPaneRef = useRef<ScrollView>(null);
  const cardOffsets = useRef(new Map<EssayMark, number>());
  const { tabMarks, selectedMark, selectMark } = selection;

  function scrollToCard(mark: EssayMark) {
    const y = (cardOffsets.current.get(mark) ?? 0) - spacing.xxl;
    feedbackPaneRef.current?.scrollTo({ y: Math.max(0, y), animated: !isMotionReduced });
  }

  function recordCardOffset(mark: EssayMark, y: number) {
    cardOffsets.current.set(mark, y);
    // A mark of the other tab gets its card only after it is selected.
    if (mark === selectedMark && mark !== tabMarks[0]) scrollToCard(mark);
  }

  function selectFromText(mark: EssayMark) {
    selectMark(mark);
    scrollToCard(mark);
  }

  function selectFromCard(mark: EssayMark) {
    selectMark(mark);
    scrollToMark(mark);
  }

  return (
    <Screen
      title={strings.title}
      headerTrailing={<QuotaBadge />}
      body="fixed"
      width="full"
      contentStyle={styles.panes}
    >
      <Stack flex={3}>
        <ScrollPane ref={essayPaneRef}>
          <Text role="heading" aria-level={2} variant="heading" font={essay.promptId ? 'display' : 'bold'}>
            {essay.title || strings.freeTopic}
          </Text>
          <MarkedEssay
            text={essay.text}
            selection={selection}
            onSelect={selectFromText}
            onLayout={handleTextLayout}
            style={styles.essay}
          />
          <EssayFootnote essay={essay} selectedMark={selectedMark} />
        </ScrollPane>
      </Stack>
      <Stack flex={2}>
        <ScrollPane ref={feedbackPaneRef}>
          <FeedbackSummary essay={essay} selection={selection} />
          {tabMarks.map((mark) => (
            <MarkCard
              key={`${selection.tab} ${mark.span.start}`}
              mark={mark}
              isSelected={mark === selectedMark}
              onPress={() => selectFromCard(mark)}
              onLayout={(event) => recordCardOffset(mark, event.nativeEvent.layout.y)}
            />
          ))}
        </ScrollPane>
        <EssayActions essay={essay} />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.xl },
  essay: { padding: spacing.xl },
});
