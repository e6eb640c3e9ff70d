import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ScrollArea } from '@/components/ui';
import { columnWidths, spacing } from '@/constants/layout';
import type { Answers } from '@/domain/exams/answer';
import { hasMaterial, type Question } from '@/domain/exams/question';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';

import { ListeningClip } from './ListeningClip';
import { MaterialCard } from './MaterialCard';
import type { PlayAllowance } from './useClipPlayback';
import { useQuestionLayout } from './useQuestionLayout';

interface QuestionLayoutProps {
  question: Question;
  /** What the passage's blanks show. */
  answers: Answers;
  onSelectItem: (itemId: string) => void;
  /** Without it, the clip can be replayed freely. */
  playAllowance?: PlayAllowance;
  /** Gives the passage less of a phone's height, to leave room for an explanation. */
  isCompact?: boolean;
  children: ReactNode;
}

/** Keeps a group's audio, picture and passage in view above or beside the question, which scrolls by itself. */
export function QuestionLayout({
  question,
  answers,
  onSelectItem,
  playAllowance,
  isCompact,
  children,
}: QuestionLayoutProps) {
  const { group, item } = question;
  const { isLandscape, isLarge, hasSidePanel } = useQuestionLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const answerPaneRef = useRef<ScrollView>(null);
  // Above a phone's keyboard there is room only for the question and its field.
  const isMaterialShown = hasMaterial(group) && (isLandscape || isLarge || !isKeyboardVisible);
  const hasTwoPanes = isLandscape && isMaterialShown;

  return (
    <View style={[styles.layout, !hasTwoPanes && !hasSidePanel && styles.singlePane]}>
      {/* The key releases the player when the group changes, so a skipped clip stops. */}
      {group.audioKey !== null && (
        <ListeningClip key={group.id} audioKey={group.audioKey} allowance={playAllowance} />
      )}
      <View style={[styles.layout, hasTwoPanes && styles.twoPanes]}>
        {isMaterialShown && (
          <MaterialCard
            key={group.id}
            question={question}
            answers={answers}
            onSelectItem={onSelectItem}
            isCompact={isCompact}
          />
        )}
        <ScrollArea
          key={item.id}
          ref={answerPaneRef}
          onLayout={() => isKeyboardVisible && answerPaneRef.current?.scrollToEnd()}
          style={[styles.answerPane, hasTwoPanes && styles.besideMaterial]}
          contentContainerStyle={styles.answerContent}
        >
          {children}
        </ScrollArea>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm },
  singlePane: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
  twoPanes: { flexDirection: 'row', gap: spacing.lg },
  // The padding leaves room for the options' shadows and focus rings, which a ScrollView clips.
  answerPane: { flex: 1, marginHorizontal: -spacing.sm },
  besideMaterial: { marginTop: -spacing.xs },
  answerContent: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
