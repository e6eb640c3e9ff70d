import { commonDictionary } from '@/constants/i18n/common';
import { useDictionary } from '@/hooks/useDictionary';

import { SelectField } from '../form/choiceFields';
import { FieldRow } from '../form/layout';
import { StringField } from '../form/textFields';
import { magazineFormDictionary } from '../i18n/magazine';

export const BLANK_TITLES = { title: '', titleZh: '' };
export const BLANK_EXAMPLE = { exampleEn: '', exampleZh: '' };

export function TitleFields() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <FieldRow>
      <StringField name="title" label={strings.title} />
      <StringField name="titleZh" label={strings.titleZh} />
    </FieldRow>
  );
}

export function ExampleFields() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <FieldRow>
      <StringField name="exampleEn" label={strings.exampleEn} />
      <StringField name="exampleZh" label={strings.exampleZh} />
    </FieldRow>
  );
}

export function LevelField() {
  const strings = useDictionary(magazineFormDictionary);
  return <SelectField name="level" label={strings.level} options={useDictionary(commonDictionary).levels} />;
}
