import { use } from 'react';

import { Notice } from '@/components/ui';
import { PART_OF_SPEECH_LABELS, PARTS_OF_SPEECH } from '@/domain/glossary/glossaryEntry';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { glossaryCsvFormat } from '../../csv/wordFormats';
import { SelectField } from '../../form/choiceFields';
import { FindingsContext, useFieldValue } from '../../form/formContext';
import { FieldRow, FormSection } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { LinesField, StringField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';

export function createBlankEntry(term = '') {
  return { term, partOfSpeech: '', zh: '', kk: '', forms: [] as string[] };
}

export function summarizeEntry({ term, zh }: { term: string; zh: string }): string {
  return `${term}　${zh}`;
}

export function EntryFields() {
  const strings = useDictionary(magazineFormDictionary);
  const language = useLanguage();
  const partsOfSpeech = Object.fromEntries(
    PARTS_OF_SPEECH.map((name) => [name, PART_OF_SPEECH_LABELS[name][language]]),
  );
  return (
    <>
      <FieldRow>
        <StringField name="term" label={strings.term} />
        <SelectField name="partOfSpeech" label={strings.partOfSpeech} options={partsOfSpeech} />
        <StringField name="zh" label={strings.meaning} />
      </FieldRow>
      <FieldRow>
        <StringField name="kk" label={strings.kk} hint={strings.kkHint} />
        <LinesField name="forms" label={strings.forms} />
      </FieldRow>
    </>
  );
}

function MissingWords({ onAdd }: { onAdd: (words: string[]) => void }) {
  const strings = useDictionary(magazineFormDictionary);
  const terms = new Set(useFieldValue<{ term: string }[]>('glossary').map(({ term }) => term));
  const words = use(FindingsContext).missingWords.filter((word) => !terms.has(word));
  if (words.length === 0) return null;
  return (
    <Notice
      tone="gold"
      icon="help-circle"
      message={strings.missingWords(words)}
      action={{ label: strings.addMissingWords, onPress: () => onAdd(words) }}
    />
  );
}

export function GlossarySection() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <FormSection title={strings.glossary} description={strings.glossaryDescription}>
      <ListField<ReturnType<typeof createBlankEntry>>
        name="glossary"
        itemName={strings.entry}
        createItem={createBlankEntry}
        summarize={summarizeEntry}
        csvFormat={glossaryCsvFormat}
        renderSuggestion={(appendItems) => (
          <MissingWords onAdd={(words) => appendItems(words.map((word) => createBlankEntry(word)))} />
        )}
      >
        <EntryFields />
      </ListField>
    </FormSection>
  );
}
