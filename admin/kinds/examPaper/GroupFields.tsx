import { useFormContext } from 'react-hook-form';

import { useDictionary } from '@/hooks/useDictionary';

import { examItemCsvFormat, type GroupSource } from '../../csv/questionFormats';
import { FileField } from '../../form/FileField';
import { getFormName, useFieldPath, useFieldValue } from '../../form/formContext';
import { FieldRow } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { StringField } from '../../form/textFields';
import { paperFormDictionary } from '../../i18n/paper';
import { createBlankItem, ItemFields } from './ItemFields';
import { OptionListField } from './OptionListField';

export function GroupFields() {
  const strings = useDictionary(paperFormDictionary);
  const { setValue } = useFormContext();
  const path = useFieldPath();
  const group = useFieldValue<GroupSource | undefined>();
  if (!group) return null;

  const clearBankAnswers = () =>
    group.items.forEach((item, index) => {
      if (item.options.length === 0) setValue(getFormName([...path, 'items', index, 'answerIndexes']), []);
    });

  return (
    <>
      <StringField name="passage" label={strings.passage} hint={strings.passageHint} isMultiline />
      <FieldRow>
        <FileField name="imageKey" label={strings.image} isOptional />
        <FileField name="audioKey" label={strings.audio} isOptional />
      </FieldRow>
      {(group.audioKey !== null || group.transcript !== '') && (
        <StringField name="transcript" label={strings.transcript} isMultiline />
      )}
      <ListField
        name="items"
        title={strings.question}
        itemName={strings.question}
        createItem={() => createBlankItem(group.optionBank.length > 0 ? 0 : undefined)}
        summarize={({ stem, explanation }) => stem || explanation}
        csvFormat={examItemCsvFormat}
      >
        <ItemFields optionBank={group.optionBank} />
      </ListField>
      <OptionListField
        name="optionBank"
        label={strings.optionBank}
        itemName={strings.sharedOption}
        onRemove={clearBankAnswers}
      />
    </>
  );
}
