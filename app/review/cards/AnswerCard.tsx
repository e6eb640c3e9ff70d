import { StyleSheet } from 'react-native';

import { Card, FadeIn, Text } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

/** The right answer, if it is not shown elsewhere, and the reasons for it. */
export function AnswerCard({ answer, reasons }: { answer: string | null; reasons: string[] }) {
  const strings = useDictionary(reviewDictionary);
  const distinctReasons = [...new Set(reasons)].filter((reason) => reason !== '');
  if (answer === null && distinctReasons.length === 0) return null;

  return (
    <FadeIn>
      <Card style={styles.card}>
        <Text variant="caption" font="bold" color={answer === null ? 'accent' : 'success'}>
          {answer === null ? strings.explanation : strings.answer}
        </Text>
        {answer !== null && (
          <Text variant="reading" font="bold">
            {answer}
          </Text>
        )}
        {distinctReasons.map((reason) => (
          <Text key={reason} variant="secondary" color={answer === null ? 'text' : 'mutedText'}>
            {reason}
          </Text>
        ))}
      </Card>
    </FadeIn>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xs } });
