import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { columnWidths, spacing } from '@/constants/layout';
import type { Answers } from '@/domain/exams/answer';
import type { Question } from '@/domain/exams/question';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLayout } from '@/hooks/useLayout';

import { ListeningClip } from './ListeningClip';
import { MaterialCard } from './MaterialCard';
import type { PlayAllowance } from './useClipPlayback';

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
  const { isWide } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const answerPaneRef = useRef<ScrollView>(null);
  // Above a phone's keyboard there is room only for the question and its field.
  const hasMaterial = (group.passage !== '' || group.imageKey !== null) && (isWide || !isKeyboardVisible);
  const hasTwoPanes = isWide && hasMaterial;

  return (
    <View style={[styles.layout, !hasTwoPanes && styles.singlePane]}>
      {/* The key releases the player when the group changes, so a skipped clip stops. */}
      {group.audioKey !== null && (
        <ListeningClip key={group.id} audioKey={group.audioKey} allowance={playAllowance} />
      )}
      <View style={[styles.layout, hasTwoPanes && styles.twoPanes]}>
        {hasMaterial && (
          <MaterialCard
            key={group.id}
            question={question}
            answers={answers}
            onSelectItem={onSelectItem}
            isCompact={isCompact}
          />
        )}
        <ScrollView
          key={item.id}
          ref={answerPaneRef}
          tabIndex={0}
          onLayout={() => isKeyboardVisible && answerPaneRef.current?.scrollToEnd()}
          style={styles.answerPane}
          contentContainerStyle={styles.answerContent}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1, gap: spacing.sm },
  singlePane: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
  twoPanes: { flexDirection: 'row', gap: spacing.xl },
  // The padding leaves room for the options' shadows and focus rings, which a ScrollView clips.
  answerPane: { flex: 1, marginHorizontal: -spacing.sm },
  answerContent: { gap: spacing.md, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
});
