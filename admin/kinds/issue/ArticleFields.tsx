import type { QuizQuestion } from '@/domain/content/ebookIssue';
import { useDictionary } from '@/hooks/useDictionary';

import { quizCsvFormat } from '../../csv/questionFormats';
import { AnswerPicker } from '../../form/choiceFields';
import { FileField } from '../../form/FileField';
import { useField, useFieldValue } from '../../form/formContext';
import { FieldRow } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { LinesField, StringField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';

type QuestionValues = Omit<QuizQuestion, 'answerIndex'> & { answerIndex: number | null };

export function createBlankArticle() {
  return { pictureKey: null, article: [], quiz: [] };
}

function QuizAnswerField() {
  const strings = useDictionary(magazineFormDictionary);
  const optionTexts = useFieldValue<string[] | undefined>('options') ?? [];
  const { value, setValue, error } = useField<number | null>('answerIndex');
  return (
    <AnswerPicker
      label={strings.answer}
      optionTexts={optionTexts}
      selectedIndexes={[value]}
      error={error}
      onPress={setValue}
    />
  );
}

export function ArticleFields() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <>
      <ListField
        name="article"
        title={strings.article}
        itemName={strings.paragraph}
        createItem={() => ({ en: '', zh: '', pictureKey: null })}
        summarize={({ en }) => en}
      >
        <FieldRow>
          <StringField name="en" label={strings.english} hint={strings.paragraphHint} isMultiline />
          <StringField name="zh" label={strings.chinese} isMultiline />
        </FieldRow>
        <FileField name="pictureKey" label={strings.paragraphPicture} isOptional />
      </ListField>
      <ListField<QuestionValues>
        name="quiz"
        title={strings.quiz}
        itemName={strings.question}
        createItem={() => ({ prompt: '', options: [], answerIndex: null, feedback: '' })}
        summarize={({ prompt }) => prompt}
        csvFormat={quizCsvFormat}
      >
        <StringField name="prompt" label={strings.question} />
        <LinesField name="options" label={strings.options} />
        <QuizAnswerField />
        <StringField name="feedback" label={strings.feedback} isMultiline />
      </ListField>
      <FileField name="pictureKey" label={strings.picture} isOptional />
    </>
  );
}
