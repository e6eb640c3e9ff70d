import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExamPicture } from '@/app/exams/question/ExamPicture';
import { ListeningClip } from '@/app/exams/question/ListeningClip';
import { OptionGroup } from '@/app/exams/question/OptionGroup';
import { createOptionShortcuts } from '@/app/exams/question/optionShortcuts';
import { Badge, Button, Card, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { getSelectedIndexes, toggleOption } from '@/domain/exams/answer';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';

import { AnswerCard } from './AnswerCard';
import type { FaceProps } from './FaceProps';
import { ResponseField } from './ResponseField';

export function ExamItemFace({ content, isRevealed, input }: FaceProps<'examItem'>) {
  const strings = useDictionary(reviewDictionary);
  const examStrings = useDictionary(mockTestDictionary);
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const { hasAccess } = useAccess();
  const [isTranscriptRequested, setIsTranscriptRequested] = useState(false);
  const { stem, passage, audioKey, imageKey, options, answerIndexes, answerTexts, explanation } = content;
  // Without its recording, a listening item is answered from the transcript.
  const hasClip = audioKey !== null && isOnline && hasAccess;
  const isPassageShown = !hasClip || isRevealed || isTranscriptRequested;
  const isTyped = options.length === 0;
  const isMultiple = answerIndexes.length > 1;
  const selectedIndexes = input?.response.optionIndexes ?? [];
  const isAnswerable = input !== undefined && !isRevealed;

  function toggleResponse(optionIndex: number): void {
    const optionIndexes = getSelectedIndexes(toggleOption(selectedIndexes, optionIndex, isMultiple));
    input?.onChange({ text: '', optionIndexes });
  }

  useKeyboardShortcuts(isAnswerable ? createOptionShortcuts(options.length, toggleResponse) : {});

  return (
    <>
      {/* Unmounting stops the clip when the card's source covers this screen. */}
      {hasClip && isFocused && <ListeningClip audioKey={audioKey} />}
      {imageKey !== null && (
        <ExamPicture imageKey={imageKey} alt={examStrings.picture} style={styles.picture} />
      )}
      {passage && !isPassageShown ? (
        <Button
          variant="text"
          size="small"
          label={strings.showTranscript}
          onPress={() => setIsTranscriptRequested(true)}
        />
      ) : null}
      {passage && isPassageShown ? (
        <Card>
          <Text variant="reading">{passage}</Text>
        </Card>
      ) : null}
      {stem !== '' && (
        <Card variant="hero" style={styles.stem}>
          <Text variant="reading" size={18}>
            {stem}
          </Text>
        </Card>
      )}
      {isMultiple && <Badge label={examStrings.multipleChoice} icon="checkmark-done" />}
      {!isTyped && (
        <OptionGroup
          options={options}
          isMultiple={isMultiple}
          selectedIndexes={selectedIndexes}
          answerIndexes={isRevealed ? answerIndexes : undefined}
          onToggle={isAnswerable ? toggleResponse : undefined}
        />
      )}
      {isTyped && input && <ResponseField label={strings.yourAnswer} input={input} isRevealed={isRevealed} />}
      {isRevealed && <AnswerCard answer={isTyped ? answerTexts.join(' / ') : null} reasons={[explanation]} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { maxWidth: 360, alignSelf: 'center' },
  stem: { padding: spacing.xl },
});
