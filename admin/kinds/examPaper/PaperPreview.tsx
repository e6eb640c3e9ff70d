import { useState } from 'react';
import { View } from 'react-native';

import { OptionList } from '@/app/exams/question/OptionList';
import { QuestionLayout } from '@/app/exams/question/QuestionLayout';
import { QuestionStem } from '@/app/exams/question/QuestionStem';
import { ReviewNote } from '@/app/exams/results/ReviewNote';
import { IconButton, Row, Text } from '@/components/ui';
import { isChoiceType } from '@/domain/exams/exam';
import { answerKeySchema, examContentSchema } from '@/domain/exams/paper';
import { listQuestions } from '@/domain/exams/question';
import { useDictionary } from '@/hooks/useDictionary';

import { paperFormDictionary } from '../../i18n/paper';
import { selectDocuments, type PreviewProps } from '../EditorKind';

/** Steps through the questions as the app's review shows them, with the right answers marked. */
export function PaperPreview({ documents }: PreviewProps) {
  const strings = useDictionary(paperFormDictionary);
  const [questionIndex, setQuestionIndex] = useState(0);
  const questions = selectDocuments(documents, 'examContents', examContentSchema).flatMap((content) =>
    listQuestions(content, null),
  );
  const [answerKey] = selectDocuments(documents, 'answerKeys', answerKeySchema);
  const question = questions[questionIndex];
  const itemKey = question && answerKey?.items[question.item.id];
  if (!itemKey) return null;

  const selectItem = (itemId: string) =>
    setQuestionIndex(questions.findIndex(({ item }) => item.id === itemId));
  return (
    <>
      <Row justify="center" gap="lg">
        <IconButton
          icon="chevron-back"
          label={strings.previous}
          disabled={questionIndex === 0}
          onPress={() => setQuestionIndex(questionIndex - 1)}
        />
        <Text variant="label">{`${question.section.name}　${questionIndex + 1} / ${questions.length}`}</Text>
        <IconButton
          icon="chevron-forward"
          label={strings.next}
          disabled={questionIndex === questions.length - 1}
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      </Row>
      <View style={{ flex: 1, minHeight: 480 }}>
        <QuestionLayout question={question} answers={{}} onSelectItem={selectItem}>
          <QuestionStem question={question} />
          {isChoiceType(question.item.type) && (
            <OptionList question={question} answers={{}} answerIndexes={itemKey.answerIndexes} />
          )}
          <ReviewNote
            icon="checkmark-circle"
            tone="success"
            title={strings.acceptedAnswers}
            text={itemKey.acceptedAnswers.join('\n')}
          />
          <ReviewNote icon="bulb" tone="gold" title={strings.explanation} text={itemKey.explanation} />
          <ReviewNote
            icon="headset"
            tone="accent"
            title={strings.transcript}
            text={answerKey?.transcripts[question.group.id]}
          />
        </QuestionLayout>
      </View>
    </>
  );
}
