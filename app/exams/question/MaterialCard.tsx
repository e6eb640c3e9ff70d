import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Button, Card, Divider, ScrollArea } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { radii, spacing } from '@/constants/layout';
import type { Answers } from '@/domain/exams/answer';
import { getBlankPosition } from '@/domain/exams/passage';
import type { Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { EdgeFades } from './EdgeFades';
import { ExamPicture } from './ExamPicture';
import { Passage } from './Passage';
import { useQuestionLayout } from './useQuestionLayout';

interface MaterialCardProps {
  question: Question;
  answers: Answers;
  onSelectItem: (itemId: string) => void;
  isCompact?: boolean;
}

/** A picture's width as a share of the window's height, at which all of it fits above the options. */
const STACKED_PICTURE_RATIO = 0.33;
/** The same beside the options. */
const PANE_PICTURE_RATIO = 0.75;

/** A group's picture and passage. It scrolls to the current blank, and above the question it can be expanded. */
export function MaterialCard({ question, answers, onSelectItem, isCompact }: MaterialCardProps) {
  const { group, item } = question;
  const strings = useDictionary(mockTestDictionary);
  const { height } = useLayout();
  const { isLandscape, isLarge } = useQuestionLayout();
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
  const stackedStyle = isExpanded ? styles.expanded : collapsedStyle;
  return (
    <Card
      style={[
        styles.card,
        isLandscape ? styles.pane : stackedStyle,
        isLandscape && group.passage === '' && styles.picturePane,
      ]}
    >
      <View style={styles.viewport}>
        <ScrollArea
          ref={scrollRef}
          role="region"
          aria-label={strings.passage}
          persistentScrollbar
          contentContainerStyle={[styles.content, isLarge && styles.largeContent]}
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
          onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
        >
          {group.imageKey !== null && (
            <ExamPicture
              imageKey={group.imageKey}
              alt={strings.picture}
              style={[
                styles.picture,
                { maxWidth: height * (isLandscape ? PANE_PICTURE_RATIO : STACKED_PICTURE_RATIO) },
              ]}
            />
          )}
          {group.passage !== '' && (
            <Passage question={question} answers={answers} onSelectItem={onSelectItem} />
          )}
        </ScrollArea>
        {isClipped && <EdgeFades />}
      </View>
      {!isLandscape && group.passage !== '' && (isClipped || isExpanded) && (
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
  viewport: { flexGrow: 1, flexShrink: 1, overflow: 'hidden', borderRadius: radii.card },
  compact: { maxHeight: '34%' },
  collapsed: { maxHeight: '50%' },
  expanded: { maxHeight: '88%' },
  pane: { flex: 1.2 },
  picturePane: { alignSelf: 'flex-start', maxHeight: '100%' },
  content: { gap: spacing.md, padding: spacing.lg },
  largeContent: { padding: spacing.xl },
  picture: { alignSelf: 'center' },
});
