import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ReportMistakeButton } from '@/components/ReportMistakeButton';
import { Button, Row, Screen, Stack, useGoBack } from '@/components/ui';
import { examResultsDictionary } from '@/constants/i18n/examResults';
import { mockTestDictionary } from '@/constants/i18n/mockTest';
import { columnWidths } from '@/constants/layout';
import type { Attempt } from '@/domain/exams/attempt';
import type { AnswerKey } from '@/domain/exams/paper';
import { getItemOptions, type Question } from '@/domain/exams/question';
import { filterQuestions, REVIEW_FILTERS, type ReviewFilter } from '@/domain/exams/reviewFilter';
import { useDictionary } from '@/hooks/useDictionary';
import { useKeyboardShortcuts } from '@/hooks/useKeyboardShortcuts';
import { useStudyTimer } from '@/hooks/useStudyTimer';

import { useAttempt } from '../data/attemptQueries';
import { useAttemptQuestions } from '../data/paperQueries';
import { QuestionsFallback, ResourceFallbackScreen } from '../fallbacks';
import { useRedirect } from '../useRedirect';
import { EmptyFilterState } from './ResultsReview';
import { ReviewedQuestion } from './ReviewedQuestion';
import { ReviewFilterControl } from './ReviewFilterControl';

type ReviewParams = {
  attemptId: string;
  itemId?: string;
  filter?: ReviewFilter;
};

function getReportSubject(paperId: string, { item, group }: Question) {
  const optionTexts = getItemOptions(item, group).map((option) => option.text);
  const excerpt = [`#${item.number} ${item.stem}`, optionTexts.join(' / '), group.passage].join('\n').trim();
  return { target: { type: 'question' as const, paperId, itemId: item.id }, excerpt };
}

function LoadedReview({
  attempt,
  answerKey,
  params,
}: {
  attempt: Attempt;
  answerKey: AnswerKey;
  params: ReviewParams;
}) {
  const strings = useDictionary(examResultsDictionary);
  const { previous, next, formatPosition } = useDictionary(mockTestDictionary);
  const goBack = useGoBack();
  const resource = useAttemptQuestions(attempt);
  const [filter, setFilter] = useState(REVIEW_FILTERS.find((name) => name === params.filter) ?? 'all');
  const [itemId, setItemId] = useState(params.itemId);
  const questions = filterQuestions(attempt, resource.data ?? [], filter);
  const index = Math.max(
    0,
    questions.findIndex(({ item }) => item.id === itemId),
  );
  const question = questions[index];
  const isLast = index === questions.length - 1;

  function moveBy(offset: number): void {
    setItemId(questions[index + offset]?.item.id ?? itemId);
  }

  function selectItem(selectedId: string): void {
    if (!questions.some(({ item }) => item.id === selectedId)) setFilter('all');
    setItemId(selectedId);
  }

  useKeyboardShortcuts({ ArrowLeft: () => moveBy(-1), ArrowRight: () => moveBy(1) });
  useStudyTimer({ isStudying: question !== undefined });

  const toolbar = resource.data && (
    <Stack style={styles.column}>
      <ReviewFilterControl attempt={attempt} questions={resource.data} value={filter} onChange={setFilter} />
    </Stack>
  );
  const footer = question && (
    <Row style={styles.column}>
      <Button
        variant="secondary"
        label={previous}
        disabled={index === 0}
        onPress={() => moveBy(-1)}
        style={styles.button}
      />
      <Button
        label={isLast ? strings.backToResults : next}
        onPress={isLast ? goBack : () => moveBy(1)}
        style={styles.button}
      />
    </Row>
  );
  return (
    <Screen
      title={question?.section.name ?? strings.reviewTitle}
      subtitle={question && formatPosition(index + 1, questions.length)}
      headerTrailing={
        question && (
          <ReportMistakeButton isIconOnly getSubject={() => getReportSubject(attempt.paperId, question)} />
        )
      }
      width="full"
      body={question ? 'fixed' : 'scroll'}
      toolbar={toolbar}
      footer={footer}
      contentStyle={styles.content}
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
    </Screen>
  );
}

export function ReviewScreen({ route: { params } }: StaticScreenProps<ReviewParams>) {
  const resource = useAttempt(params.attemptId);
  const attempt = resource.data;
  useRedirect(attempt?.status === 'in_progress' ? 'MockTest' : null, params.attemptId);

  if (!attempt?.answerKey) return <ResourceFallbackScreen resource={resource} />;
  return <LoadedReview attempt={attempt} answerKey={attempt.answerKey} params={params} />;
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  column: { width: '100%', maxWidth: columnWidths.regular, alignSelf: 'center' },
  button: { flex: 1 },
});
