import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { Button, FadeIn, IconButton, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { type Attempt, hasUngradedWriting } from '@/domain/exams/attempt';
import { createMistakeCards } from '@/domain/exams/mistakeCards';
import type { Question } from '@/domain/exams/question';
import { getReviewCardId } from '@/domain/review/createReviewCard';
import { useDictionary } from '@/hooks/useDictionary';
import { useReviewCards } from '@/hooks/useReviewCards';

import { useAttempt } from '../data/attemptQueries';
import { useAttemptQuestions } from '../data/paperQueries';
import { useDeleteAttempt } from '../data/useDeleteAttempt';
import { QuestionsFallback, ResourceFallbackScreen } from '../fallbacks';
import { useRedirect } from '../useRedirect';
import { ResultsReview } from './ResultsReview';
import { ScoreCard } from './ScoreCard';
import { SectionScores } from './SectionScores';
import { UngradedWritingCard } from './UngradedWritingCard';
import { useLateAnswerReport } from './useLateAnswerReport';

function MainAction({ attempt, questions }: { attempt: Attempt; questions: Question[] }) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const { addCards } = useReviewCards();
  const attemptId = attempt.id;
  const mistakeCards = createMistakeCards(attempt, questions);

  function practiseMistakes(): void {
    addCards(mistakeCards);
    navigation.navigate('ReviewSession', {
      cardIds: mistakeCards.map(({ content }) => getReviewCardId(content)),
    });
  }

  if (mistakeCards.length > 0) return <Button label={strings.practiseMistakes} onPress={practiseMistakes} />;
  return (
    <Button label={strings.reviewAll} onPress={() => navigation.navigate('ExamReview', { attemptId })} />
  );
}

function LoadedResults({ attempt }: { attempt: Attempt }) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const questions = useAttemptQuestions(attempt);
  const deleteAttempt = useDeleteAttempt();
  const goBack = useGoBack();
  const lateCount = Object.keys(attempt.lateAnswers).length;
  useLateAnswerReport(attempt.id);

  async function deleteAndLeave(): Promise<void> {
    if (await deleteAttempt(attempt)) goBack();
  }

  return (
    <Screen
      title={strings.title}
      width="narrow"
      headerTrailing={
        <IconButton
          icon="trash-outline"
          label={strings.deleteAttempt}
          onPress={() => void deleteAndLeave()}
        />
      }
      footer={questions.data && <MainAction attempt={attempt} questions={questions.data} />}
    >
      {attempt.status === 'expired' && <Notice tone="gold" message={strings.expiredNotice} />}
      <FadeIn>
        <ScoreCard attempt={attempt} />
      </FadeIn>
      {hasUngradedWriting(attempt) && <UngradedWritingCard attemptId={attempt.id} />}
      {lateCount > 0 && (
        <Notice tone="gold" icon="cloud-offline" message={strings.formatLateNotice(lateCount)} />
      )}
      <FadeIn index={1}>
        <SectionScores attempt={attempt} />
      </FadeIn>
      {attempt.scaleScore && (
        <Text variant="caption" color="mutedText">
          {strings.estimateNote}
        </Text>
      )}
      {questions.data ? (
        <ResultsReview attempt={attempt} questions={questions.data} />
      ) : (
        <QuestionsFallback resource={questions} isInline />
      )}
      <Button
        variant="text"
        icon="refresh"
        label={strings.retake}
        onPress={() => navigation.navigate('ExamPaper', { paperId: attempt.paperId }, { pop: true })}
      />
    </Screen>
  );
}

export function ResultsScreen({ route }: StaticScreenProps<{ attemptId: string }>) {
  const { attemptId } = route.params;
  const resource = useAttempt(attemptId);
  const attempt = resource.data;
  useRedirect(attempt?.status === 'in_progress' ? 'MockTest' : null, attemptId);

  if (!attempt || attempt.status === 'in_progress') return <ResourceFallbackScreen resource={resource} />;
  return <LoadedResults attempt={attempt} />;
}
