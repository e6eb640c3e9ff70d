import { StyleSheet } from 'react-native';

import { Card, Text } from '@/components/ui';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { AnswerCard } from './AnswerCard';
import type { FaceProps } from './FaceProps';
import { ResponseField } from './ResponseField';

export function CorrectionFace({ content, sentence, isRevealed, input }: FaceProps<'correction'>) {
  const strings = useDictionary(reviewDictionary);
  const language = useLanguage();
  return (
    <>
      <Card variant="hero" style={styles.card}>
        {sentence?.zh ? (
          <Text color="mutedText" align="center">
            {sentence.zh}
          </Text>
        ) : null}
        <Text variant="reading" size={22} align="center">
          {content.original}
        </Text>
      </Card>
      {input && (
        <ResponseField
          label={isRevealed ? strings.yourAnswer : strings.optionalAnswer}
          input={input}
          isRevealed={isRevealed}
        />
      )}
      {isRevealed && (
        <AnswerCard answer={content.corrected} reasons={content.reasons.map((reason) => reason[language])} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
});
