import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ExamPicture } from '@/app/exams/question/ExamPicture';
import { ListeningClip } from '@/app/exams/question/ListeningClip';
import { Badge, Button, Card, Text } from '@/components/ui';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { reviewDictionary } from '@/constants/i18n/review';
import { spacing } from '@/constants/layout';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useIsOnline } from '@/hooks/useIsOnline';

import { AnswerCard } from './AnswerCard';
import { ExamOptions } from './ExamOptions';
import type { FaceProps } from './FaceProps';
import { ResponseField } from './ResponseField';

export function ExamItemFace({ content, isRevealed, input }: FaceProps<'examItem'>) {
  const strings = useDictionary(reviewDictionary);
  const examStrings = useDictionary(mockTestDictionary);
  const isOnline = useIsOnline();
  const { hasAccess } = useAccess();
  const [isTranscriptRequested, setIsTranscriptRequested] = useState(false);
  const { stem, passage, audioKey, imageKey, options, answerIndexes, answerTexts, explanation } = content;
  // Without its recording, a listening item is answered from the transcript.
  const hasClip = audioKey !== null && isOnline && hasAccess;
  const isPassageShown = !hasClip || isRevealed || isTranscriptRequested;
  const isTyped = options.length === 0;

  return (
    <>
      {hasClip && <ListeningClip audioKey={audioKey} />}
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
      {answerIndexes.length > 1 && <Badge label={examStrings.multipleChoice} icon="checkmark-done" />}
      {!isTyped && <ExamOptions content={content} isRevealed={isRevealed} input={input} />}
      {isTyped && input && <ResponseField label={strings.yourAnswer} input={input} isRevealed={isRevealed} />}
      {isRevealed && <AnswerCard answer={isTyped ? answerTexts.join(' / ') : null} reasons={[explanation]} />}
    </>
  );
}

const styles = StyleSheet.create({
  picture: { maxWidth: 360, alignSelf: 'center' },
  stem: { padding: spacing.xl },
});
