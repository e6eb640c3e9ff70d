import { useDictionary } from '@/hooks/useDictionary';

import { SelectField } from '../../form/choiceFields';
import { FileField } from '../../form/FileField';
import { useField } from '../../form/formContext';
import { FieldRow } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { NumberField, StringField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';
import { readVideoDurationSec } from '../../uploads/browserFiles';
import { BLANK_EXAMPLE, BLANK_TITLES, ExampleFields } from '../commonFields';

export function createBlankVideo() {
  return {
    ...BLANK_TITLES,
    videoKey: null,
    durationSec: null,
    thumbnailKey: null,
    englishSubtitleKey: null,
    chineseSubtitleKey: null,
    explanations: [],
  };
}

export function VideoFields() {
  const strings = useDictionary(magazineFormDictionary);
  const duration = useField<number | null>('durationSec');

  async function fillDuration(file: File) {
    const durationSec = await readVideoDurationSec(file);
    duration.setValue(durationSec === null ? null : Math.ceil(durationSec));
  }

  return (
    <>
      <FieldRow>
        <FileField name="videoKey" label={strings.video} onFileAccepted={(file) => void fillDuration(file)} />
        <FileField name="thumbnailKey" label={strings.thumbnail} />
      </FieldRow>
      <FieldRow>
        <FileField name="englishSubtitleKey" label={strings.englishSubtitles} />
        <FileField name="chineseSubtitleKey" label={strings.chineseSubtitles} />
      </FieldRow>
      <NumberField name="durationSec" label={strings.durationSec} hint={strings.durationHint} />
    </>
  );
}

export function ExplanationList({ title }: { title?: string }) {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <ListField
      name="explanations"
      title={title}
      itemName={strings.explanation}
      createItem={() => ({ type: 'vocab', term: '', note: '', ...BLANK_EXAMPLE })}
      summarize={({ term }) => term}
    >
      <FieldRow>
        <StringField name="term" label={strings.explanationTerm} />
        <SelectField name="type" label={strings.explanationType} options={strings.explanationTypes} />
      </FieldRow>
      <StringField name="note" label={strings.note} isMultiline />
      <ExampleFields />
    </ListField>
  );
}
