import { TextField } from '@/components/ui';
import { isChoiceType } from '@/domain/exams/exam';
import type { ExamOption } from '@/domain/exams/paper';
import { useDictionary } from '@/hooks/useDictionary';

import type { ItemSource } from '../../csv/questionFormats';
import { AnswerPicker, SelectField } from '../../form/choiceFields';
import { useField, useFieldValue } from '../../form/formContext';
import { FieldRow } from '../../form/layout';
import { LinesField, NumberField, StringField } from '../../form/textFields';
import { paperFormDictionary } from '../../i18n/paper';
import { createBlankOption, OptionListField } from './OptionListField';

export function createBlankItem(optionCount = 4): ItemSource {
  const options = Array.from({ length: optionCount }, createBlankOption);
  return {
    type: 'single',
    stem: '',
    points: 1,
    options,
    answerIndexes: [],
    acceptedAnswers: [],
    explanation: '',
  };
}

function ChoiceFields({ item, optionBank }: { item: ItemSource; optionBank: ExamOption[] }) {
  const strings = useDictionary(paperFormDictionary);
  const { value: answerIndexes, setValue, error } = useField<number[]>('answerIndexes');
  const options = item.options.length > 0 ? item.options : optionBank;

  function toggleAnswer(optionIndex: number) {
    if (item.type === 'single') setValue([optionIndex]);
    else if (answerIndexes.includes(optionIndex))
      setValue(answerIndexes.filter((index) => index !== optionIndex));
    else setValue([...answerIndexes, optionIndex].sort());
  }

  return (
    <>
      <OptionListField
        name="options"
        label={strings.options}
        itemName={strings.option}
        onRemove={() => setValue([])}
      />
      <AnswerPicker
        label={strings.answer}
        optionTexts={options.map(({ text }) => text)}
        selectedIndexes={answerIndexes}
        error={error}
        onPress={toggleAnswer}
      />
    </>
  );
}

/** An essay has paragraphs, so its one model answer is not split into lines. */
function ModelEssayField() {
  const strings = useDictionary(paperFormDictionary);
  const { value, setValue, error } = useField<string[]>('acceptedAnswers');
  return (
    <TextField
      label={strings.modelEssay}
      multiline
      value={value[0] ?? ''}
      onChangeText={(text) => setValue(text === '' ? [] : [text])}
      error={error}
    />
  );
}

export function ItemFields({ optionBank }: { optionBank: ExamOption[] }) {
  const strings = useDictionary(paperFormDictionary);
  const item = useFieldValue<ItemSource | undefined>();
  if (!item) return null;
  return (
    <>
      <FieldRow>
        <SelectField name="type" label={strings.type} options={strings.types} />
        <NumberField name="points" label={strings.points} />
      </FieldRow>
      <StringField name="stem" label={strings.question} isMultiline />
      {isChoiceType(item.type) && <ChoiceFields item={item} optionBank={optionBank} />}
      {(item.type === 'fillIn' || item.type === 'translation') && (
        <LinesField name="acceptedAnswers" label={strings.acceptedAnswers} />
      )}
      {item.type === 'essay' && <ModelEssayField />}
      <StringField name="explanation" label={strings.explanation} isMultiline />
    </>
  );
}
