import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { spacing } from '@/constants/layout';
import { getBlankSentence, hasMaterial, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';

import { useQuestionLayout } from './useQuestionLayout';

/**
 * An item's number, points and wording. A phone shows the section's instructions with its first item only.
 * Beside a passage, a large screen repeats the sentence of a blank.
 */
export function QuestionStem({ question, badges }: { question: Question; badges?: ReactNode }) {
  const { item, group, section } = question;
  const strings = useDictionary(mockTestDictionary);
  const { isLarge, isLandscape, isShort } = useQuestionLayout();
  const hasInstructions = section.instructions !== '' && (isLarge || section.groups[0]?.items[0] === item);
  const stem = item.stem || (isLarge && isLandscape ? getBlankSentence(question) : '');
  const isMainText = stem !== '' && !hasMaterial(group);
  const isCard = isLarge || (isMainText && !isShort);
  const Container = isCard ? Card : View;

  return (
    <Container style={[styles.stem, isCard && styles.card, isLarge && styles.largeCard]}>
      <Row wrap>
        <Text role="heading" aria-level={2} variant="secondary" font="bold" color="accent">
          {strings.formatQuestion(item.number)}
        </Text>
        <Text variant="caption" color="mutedText">
          {strings.formatPoints(item.points)}
        </Text>
        {item.type === 'multiple' && <Badge label={strings.multipleChoice} icon="checkmark-done" />}
        {badges}
      </Row>
      {hasInstructions && (
        <Text variant="secondary" color="mutedText">
          {section.instructions}
        </Text>
      )}
      {stem !== '' && (
        <Text variant="reading" size={isLarge && isMainText ? 20 : undefined}>
          {stem}
        </Text>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  stem: { gap: spacing.xs },
  card: { gap: spacing.sm },
  largeCard: { padding: spacing.xl },
});
