import { type StaticScreenProps, useNavigation } from '@react-navigation/native';

import { Button, Columns, FadeIn, IconButton, Notice, Screen, Text, useGoBack } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { type Attempt, hasUngradedWriting } from '@/domain/exams/attempt';
import { createMistakeCards } from '@/domain/exams/mistakeCards';
import type { Question } from '@/domain/exams/question';
import { isMistake } from '@/domain/exams/scoreAttempt';
import { getReviewCardId } from '@/domain/review/createReviewCard';
import { useHasTwoColumns } from '@/hooks/useColumnCount';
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
  const hasMistakes = questions.some(({ item }) => isMistake(item, attempt.itemPoints));

  function practiseMistakes(): void {
    const mistakeCards = createMistakeCards(attempt, questions);
    addCards(mistakeCards);
    navigation.navigate('ReviewSession', {
      cardIds: mistakeCards.map(({ content }) => getReviewCardId(content)),
    });
  }

  if (hasMistakes) return <Button label={strings.practiseMistakes} onPress={practiseMistakes} />;
  return (
    <Button label={strings.reviewAll} onPress={() => navigation.navigate('ExamReview', { attemptId })} />
  );
}

function Scores({ attempt }: { attempt: Attempt }) {
  const strings = useDictionary(examResultsDictionary);
  const lateCount = Object.keys(attempt.lateAnswers).length;
  return (
    <>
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
    </>
  );
}

function LoadedResults({ attempt }: { attempt: Attempt }) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const questions = useAttemptQuestions(attempt);
  const deleteAttempt = useDeleteAttempt();
  const goBack = useGoBack();
  const hasTwoColumns = useHasTwoColumns();
  useLateAnswerReport(attempt.id);

  async function deleteAndLeave(): Promise<void> {
    if (await deleteAttempt(attempt)) goBack();
  }

  const mainAction = questions.data && <MainAction attempt={attempt} questions={questions.data} />;
  const retakeButton = (
    <Button
      variant="text"
      icon="refresh"
      label={strings.retake}
      onPress={() => navigation.navigate('ExamPaper', { paperId: attempt.paperId }, { pop: true })}
    />
  );
  return (
    <Screen
      title={strings.title}
      width={hasTwoColumns ? 'full' : 'narrow'}
      headerTrailing={
        <IconButton
          icon="trash-outline"
          label={strings.deleteAttempt}
          onPress={() => void deleteAndLeave()}
        />
      }
      footer={!hasTwoColumns && mainAction}
    >
      <Columns
        first={
          <>
            <Scores attempt={attempt} />
            {hasTwoColumns && mainAction}
            {hasTwoColumns && retakeButton}
          </>
        }
        second={
          questions.data ? (
            <ResultsReview attempt={attempt} questions={questions.data} />
          ) : (
            <QuestionsFallback resource={questions} isInline />
          )
        }
      />
      {!hasTwoColumns && retakeButton}
    </Screen>
  );
}

export function ResultsScreen({ route }: StaticScreenProps<{ attemptId: string }>) {
  const { attemptId } = route.params;
  const resource = useAttempt(attemptId);
  const attempt = resource.data;
  useRedirect(attempt?.status === 'in_progress' ? 'MockTest' : null, attemptId);

  if (!attempt || attempt.status === 'in_progress')
    return <ResourceFallbackScreen resource={resource} skeleton="overview" />;
  return <LoadedResults attempt={attempt} />;
}
