import type { QuizQuestion } from '@/domain/content/ebookIssue';
import { useDictionary } from '@/hooks/useDictionary';

import { quizCsvFormat } from '../../csv/questionFormats';
import { AnswerPicker } from '../../form/choiceFields';
import { useField, useFieldValue } from '../../form/formContext';
import { ListField } from '../../form/ListField';
import { LinesField, StringField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';
import { findAnswerIndex } from './findAnswerIndex';

type QuestionValues = Omit<QuizQuestion, 'answerIndex'> & { answerIndex: number | null };

function ChoiceFields() {
  const strings = useDictionary(magazineFormDictionary);
  const options = useFieldValue<string[] | undefined>('options') ?? [];
  const answer = useField<number | null>('answerIndex');
  return (
    <>
      <LinesField
        name="options"
        label={strings.options}
        onChange={(nextOptions) => answer.setValue(findAnswerIndex(answer.value, options, nextOptions))}
      />
      <AnswerPicker
        label={strings.answer}
        optionTexts={options}
        selectedIndexes={[answer.value]}
        error={answer.error}
        onPress={answer.setValue}
      />
    </>
  );
}

export function QuizList() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <ListField<QuestionValues>
      name="quiz"
      title={strings.quiz}
      itemName={strings.question}
      createItem={() => ({ prompt: '', options: [], answerIndex: null, feedback: '' })}
      summarize={({ prompt }) => prompt}
      csvFormat={quizCsvFormat}
    >
      <StringField name="prompt" label={strings.question} />
      <ChoiceFields />
      <StringField name="feedback" label={strings.feedback} isMultiline />
    </ListField>
  );
}
