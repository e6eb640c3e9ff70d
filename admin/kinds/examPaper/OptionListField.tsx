import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button, IconButton, Row } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { getOptionLetter } from '@/domain/exams/exam';
import { useDictionary } from '@/hooks/useDictionary';

import { FileField } from '../../form/FileField';
import { FieldScopeContext, getFormName, useFieldPath, useProblemMessage } from '../../form/formContext';
import { FieldFrame, FieldRow } from '../../form/layout';
import { StringField } from '../../form/textFields';
import { formDictionary } from '../../i18n/form';
import { paperFormDictionary } from '../../i18n/paper';

interface OptionListFieldProps {
  name: string;
  label: string;
  itemName: string;
  /** Later options take new letters, so the caller clears the answers that refer to them. */
  onRemove: () => void;
}

export function createBlankOption() {
  return { text: '', imageKey: null };
}

export function OptionListField({ name, label, itemName, onRemove }: OptionListFieldProps) {
  const strings = useDictionary(paperFormDictionary);
  const formStrings = useDictionary(formDictionary);
  const path = useFieldPath(name);
  const { fields, append, remove } = useFieldArray({ name: getFormName(path) });

  function removeOption(index: number) {
    remove(index);
    onRemove();
  }

  return (
    <FieldFrame label={label} error={useProblemMessage(path, false)}>
      {fields.map(({ id }, index) => {
        const optionName = `${itemName} ${getOptionLetter(index)}`;
        return (
          <FieldScopeContext key={id} value={[...path, index]}>
            <Row align="flex-end" role="group" aria-label={optionName} style={{ marginBottom: spacing.sm }}>
              <View style={{ flex: 1 }}>
                <FieldRow>
                  <StringField name="text" label={optionName} />
                  <FileField name="imageKey" label={strings.image} isOptional />
                </FieldRow>
              </View>
              <IconButton
                variant="plain"
                color="mutedText"
                icon="trash-outline"
                label={formStrings.remove(optionName)}
                onPress={() => removeOption(index)}
              />
            </Row>
          </FieldScopeContext>
        );
      })}
      <Row>
        <Button
          variant="tinted"
          size="small"
          icon="add"
          label={formStrings.add(itemName)}
          onPress={() => append(createBlankOption(), { shouldFocus: false })}
        />
      </Row>
    </FieldFrame>
  );
}
