import { MarkedText } from '@/components/tutor/MarkedText';
import { Badge, Notice } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { getTypedText, isAnswered } from '@/domain/exams/answer';
import type { Attempt } from '@/domain/exams/attempt';
import { isChoiceType } from '@/domain/exams/exam';
import type { AnswerKey } from '@/domain/exams/paper';
import { formatAnswer, type Question } from '@/domain/exams/question';
import { getItemOutcome } from '@/domain/exams/scoreAttempt';
import { listWritingErrors } from '@/domain/exams/writingGrade';
import { useDictionary } from '@/hooks/useDictionary';

import { OptionList } from '../question/OptionList';
import { QuestionLayout } from '../question/QuestionLayout';
import { QuestionStem } from '../question/QuestionStem';
import { roundForDisplay } from '../scoreDisplay';
import { ReviewNote } from './ReviewNote';
import { useOutcomeAppearance } from './useOutcomeAppearance';
import { WritingFeedback } from './WritingFeedback';

interface ReviewedQuestionProps {
  attempt: Attempt;
  answerKey: AnswerKey;
  question: Question;
  onSelectItem: (itemId: string) => void;
}

export function ReviewedQuestion({ attempt, answerKey, question, onSelectItem }: ReviewedQuestionProps) {
  const { item, group } = question;
  const strings = useDictionary(examResultsDictionary);
  const { yourAnswer, flagged } = useDictionary(mockTestDictionary);
  const { answerIndexes = [], acceptedAnswers = [], explanation = '' } = answerKey.items[item.id] ?? {};
  const answer = attempt.answers[item.id];
  const outcome = getItemOutcome(item, attempt.itemPoints);
  const getAppearance = useOutcomeAppearance(attempt);
  const appearance = getAppearance(item);
  const lateAnswer = formatAnswer(item, group, attempt.lateAnswers[item.id]);
  const writingGrade = attempt.writingGrades[item.id];
  const isChoice = isChoiceType(item.type);
  // The passage reads correctly in the review: its blanks show the keyed answers.
  const keyedAnswers = Object.fromEntries(
    group.items.map(({ id }) => [
      id,
      answerKey.items[id]?.acceptedAnswers[0] ?? answerKey.items[id]?.answerIndexes ?? null,
    ]),
  );

  function getOutcomeLabel(): string {
    if (!isAnswered(answer)) return strings.notAnswered;
    return outcome === 'partial'
      ? strings.formatEarned(roundForDisplay(attempt.itemPoints[item.id] ?? 0))
      : appearance.description;
  }

  const badges = (
    <>
      <Badge label={getOutcomeLabel()} tone={appearance.tone} icon={appearance.icon ?? 'checkmark'} />
      {appearance.isFlagged && <Badge label={flagged} tone="gold" icon="flag" />}
    </>
  );
  return (
    <QuestionLayout question={question} answers={keyedAnswers} onSelectItem={onSelectItem} isCompact>
      <QuestionStem question={question} badges={badges} />
      {lateAnswer !== '' && (
        <Notice tone="gold" icon="cloud-offline" message={strings.formatLateAnswer(lateAnswer)} />
      )}
      {isChoice ? (
        <OptionList question={question} answers={attempt.answers} answerIndexes={answerIndexes} />
      ) : (
        <>
          <ReviewNote icon="create-outline" title={yourAnswer} tone={appearance.tone}>
            {isAnswered(answer) && (
              <MarkedText
                text={getTypedText(answer)}
                marks={writingGrade ? listWritingErrors(writingGrade) : []}
              />
            )}
          </ReviewNote>
          {writingGrade && <WritingFeedback grade={writingGrade} text={getTypedText(answer)} />}
          <ReviewNote
            icon="checkmark-circle"
            tone="success"
            title={item.type === 'fillIn' ? strings.correctAnswer : strings.modelAnswer}
            text={acceptedAnswers[0]}
          />
        </>
      )}
      <ReviewNote icon="bulb" tone="gold" title={strings.explanation} text={explanation} />
      <ReviewNote
        icon="headset"
        tone="accent"
        title={strings.transcript}
        text={answerKey.transcripts[group.id]}
      />
    </QuestionLayout>
  );
}
