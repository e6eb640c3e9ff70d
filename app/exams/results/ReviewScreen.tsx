import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { Stack, Text } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { columnWidths, spacing } from '@/constants/layout';
import type { Attempt } from '@/domain/exams/attempt';
import type { AnswerKey } from '@/domain/exams/paper';
import { getItemOptions, type Question } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { useAttempt } from '../data/attemptQueries';
import { useAttemptQuestions } from '../data/paperQueries';
import { QuestionsFallback, ResourceFallbackScreen } from '../fallbacks';
import { QuestionActions } from '../question/QuestionActions';
import { QuestionNavigator } from '../question/QuestionNavigator';
import { PANEL_COLUMN_COUNT, QuestionScreen } from '../question/QuestionScreen';
import { useQuestionLayout } from '../question/useQuestionLayout';
import { useRedirect } from '../useRedirect';
import { EmptyFilterState } from './EmptyFilterState';
import { ReviewedQuestion } from './ReviewedQuestion';
import { ReviewFilterControl } from './ReviewFilterControl';
import { useOutcomeAppearance } from './useOutcomeAppearance';
import { type ReviewParams, useReviewPosition } from './useReviewPosition';

function getReportSubject(paperId: string, { item, group }: Question) {
  const optionTexts = getItemOptions(item, group).map((option) => option.text);
  const excerpt = [`#${item.number} ${item.stem}`, optionTexts.join(' / '), group.passage].join('\n').trim();
  return { target: { type: 'question' as const, paperId, itemId: item.id }, excerpt };
}

interface LoadedReviewProps {
  attempt: Attempt;
  answerKey: AnswerKey;
  params: ReviewParams;
}

function LoadedReview({ attempt, answerKey, params }: LoadedReviewProps) {
  const navigation = useNavigation();
  const strings = useDictionary(examResultsDictionary);
  const { formatPosition, formatProgress } = useDictionary(mockTestDictionary);
  const { isShort } = useQuestionLayout();
  const getAppearance = useOutcomeAppearance(attempt);
  const resource = useAttemptQuestions(attempt);
  const { filter, questions, index, selectItem, setFilter, moveBy } = useReviewPosition(
    attempt,
    resource.data,
    params,
  );
  const question = questions[index];
  const isWholePaper = filter === 'all' && attempt.sectionIndex === null;
  const openResults = () => navigation.navigate('ExamResults', { attemptId: attempt.id }, { pop: true });

  useKeyboardShortcuts({ ArrowLeft: () => moveBy(-1), ArrowRight: () => moveBy(1) });
  useStudyTimer({ isStudying: question !== undefined });

  const actions = (
    <QuestionActions
      isFirst={index === 0}
      finalAction={
        index === questions.length - 1 ? { label: strings.backToResults, onPress: openResults } : undefined
      }
      onMove={moveBy}
      shortcutHint={strings.shortcuts}
    />
  );
  const headerTrailing = question && (
    <>
      <ReportMistakeButton isIconOnly getSubject={() => getReportSubject(attempt.paperId, question)} />
      {isShort && actions}
    </>
  );
  const toolbar = resource.data && !(isShort && question) && (
    <Stack style={styles.filter}>
      <ReviewFilterControl attempt={attempt} questions={resource.data} value={filter} onChange={setFilter} />
    </Stack>
  );
  const sidePanel = (
    <>
      <Text role="heading" aria-level={2} variant="subheading" style={styles.panelTitle}>
        {strings.reviewTitle}
      </Text>
      <QuestionNavigator
        key={filter}
        questions={questions}
        columnCount={PANEL_COLUMN_COUNT}
        currentItemId={question?.item.id}
        getAppearance={getAppearance}
        onSelect={selectItem}
      />
    </>
  );
  return (
    <QuestionScreen
      title={question?.section.name ?? strings.reviewTitle}
      subtitle={question && (isWholePaper ? formatPosition : formatProgress)(index + 1, questions.length)}
      headerTrailing={headerTrailing}
      toolbar={toolbar}
      hasQuestion={question !== undefined}
      actions={actions}
      sidePanel={sidePanel}
    >
      {!resource.data && <QuestionsFallback resource={resource} />}
      {resource.data && !question && <EmptyFilterState filter={filter} />}
      {question && (
        <ReviewedQuestion
          attempt={attempt}
          answerKey={answerKey}
          question={question}
          onSelectItem={selectItem}
        />
      )}
    </QuestionScreen>
  );
}

export function ReviewScreen({ route: { params } }: StaticScreenProps<ReviewParams>) {
  const resource = useAttempt(params.attemptId);
  const attempt = resource.data;
  useRedirect(attempt?.status === 'in_progress' ? 'MockTest' : null, params.attemptId);

  if (!attempt?.answerKey) return <ResourceFallbackScreen resource={resource} skeleton="question" />;
  return <LoadedReview attempt={attempt} answerKey={attempt.answerKey} params={params} />;
}

const styles = StyleSheet.create({
  filter: { width: '100%', maxWidth: columnWidths.form, alignSelf: 'center' },
  panelTitle: { paddingHorizontal: spacing.lg },
});
