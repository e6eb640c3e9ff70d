import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button, Card, Divider } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import type { Answers } from '@/domain/exams/answer';
import { getBlankPosition } from '@/domain/exams/passage';
import type { Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { ExamPicture } from './ExamPicture';
import { Passage } from './Passage';

interface MaterialCardProps {
  question: Question;
  answers: Answers;
  onSelectItem: (itemId: string) => void;
  isCompact?: boolean;
}

/** A picture's width as a share of the window's height, at which all of it fits above the options. */
const PHONE_PICTURE_RATIO = 0.33;

/** A group's picture and passage. It scrolls to the current blank, and on a phone it can be expanded. */
export function MaterialCard({ question, answers, onSelectItem, isCompact }: MaterialCardProps) {
  const { group, item } = question;
  const strings = useDictionary(mockTestDictionary);
  const { isWide, height } = useLayout();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef<ScrollView>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const blankPosition = getBlankPosition(group.passage, group.items.indexOf(item));
  const isClipped = contentHeight > viewportHeight + 1;

  useEffect(() => {
    if (blankPosition === null || !isClipped) return;
    const y = Math.max(0, blankPosition * contentHeight - viewportHeight / 2);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [blankPosition, isClipped, contentHeight, viewportHeight, isMotionReduced]);

  const collapsedStyle = isCompact && group.imageKey === null ? styles.compact : styles.collapsed;
  const phoneStyle = isExpanded ? styles.expanded : collapsedStyle;
  return (
    <Card style={[styles.card, isWide ? styles.pane : phoneStyle]}>
      <ScrollView
        ref={scrollRef}
        role="region"
        tabIndex={0}
        aria-label={strings.passage}
        persistentScrollbar
        contentContainerStyle={[styles.content, isWide && styles.paneContent]}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
      >
        {group.imageKey !== null && (
          <ExamPicture
            imageKey={group.imageKey}
            alt={strings.picture}
            style={[styles.picture, !isWide && { maxWidth: height * PHONE_PICTURE_RATIO }]}
          />
        )}
        {group.passage !== '' && (
          <Passage question={question} answers={answers} onSelectItem={onSelectItem} />
        )}
      </ScrollView>
      {!isWide && group.passage !== '' && (isClipped || isExpanded) && (
        <>
          <Divider />
          <Button
            variant="text"
            size="small"
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={isExpanded ? strings.collapsePassage : strings.expandPassage}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  compact: { maxHeight: '34%' },
  collapsed: { maxHeight: '50%' },
  expanded: { maxHeight: '88%' },
  pane: { flex: 1.2, alignSelf: 'flex-start', maxHeight: '100%' },
  content: { gap: spacing.md, padding: spacing.lg },
  paneContent: { padding: spacing.xl },
  picture: { alignSelf: 'center' },
});
