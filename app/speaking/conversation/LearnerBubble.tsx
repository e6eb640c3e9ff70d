import { useState } from 'react';
import { View } from 'react-native';

import { ErrorCard } from '@/components/tutor/ErrorCard';
import { MarkedText } from '@/components/tutor/MarkedText';
import { Row, Stack, Text } from '@/components/ui';
import { speakingDictionary } from '@/constants/i18n/speaking';
import { radii, spacing } from '@/constants/layout';
import type { LearnerTurn } from '@/domain/speaking/session';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';

import { AssessedText } from '../feedback/AssessedText';
import { ScoreBadge } from '../feedback/scoreViews';
import { WordFeedback } from '../feedback/WordFeedback';
import { PlayIconButton } from '../playback/playButtons';

/** What the learner said, followed by its grammar feedback or the sounds of a pressed word. */
export function LearnerBubble({ turn, isUnconfirmed }: { turn: LearnerTurn; isUnconfirmed: boolean }) {
  const styles = useStyles();
  const strings = useDictionary(speakingDictionary);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { text, assessment, errors } = turn;
  const selectedWord = selectedIndex === null ? undefined : assessment?.words[selectedIndex];

  return (
    <Stack gap="sm" style={styles.turn}>
      <View style={styles.bubble}>
        {assessment ? (
          <AssessedText
            variant="reading"
            font="bold"
            words={assessment.words}
            selectedIndex={selectedIndex}
            onSelectWord={(index) => setSelectedIndex(index === selectedIndex ? null : index)}
          />
        ) : (
          <MarkedText text={text} marks={errors} />
        )}
        {isUnconfirmed && (
          <Text variant="caption" color="mutedText">
            {strings.unconfirmed}
          </Text>
        )}
        <Row justify="flex-end" gap="none" style={styles.actions}>
          <ScoreBadge score={turn.score} />
          <PlayIconButton clip={turn} icon="play" label={`${strings.myRecording}: ${text}`} />
        </Row>
      </View>
      {selectedWord && <WordFeedback key={selectedIndex} word={selectedWord} />}
      {errors.map((error) => (
        <ErrorCard key={error.span.start} error={error} />
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  turn: { marginLeft: spacing.xxl + spacing.md },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '100%',
    paddingTop: 10,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.card,
  },
  actions: { marginRight: -spacing.md },
}));
