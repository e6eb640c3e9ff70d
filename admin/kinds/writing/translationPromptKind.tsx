import { ReviewNote } from '@/app/exams/results/ReviewNote';
import { SourceCard } from '@/app/translation/SourceCard';
import { Notice } from '@/components/ui';
import { tutorDictionary } from '@/constants/i18n/tutor';
import {
  translationKeySchema,
  translationPromptSchema,
  translationPromptSourceSchema,
} from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { SelectField } from '../../form/choiceFields';
import { FieldRow, FormSection } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { LinesField, StringField } from '../../form/textFields';
import { writingFormDictionary } from '../../i18n/writing';
import { LevelField } from '../commonFields';
import { selectDocuments, type EditorKind, type PreviewProps } from '../EditorKind';
import { createBlankEntry, EntryFields, summarizeEntry } from '../video/GlossarySection';

function TranslationPromptForm() {
  const strings = useDictionary(writingFormDictionary);
  const { categories } = useDictionary(tutorDictionary);
  return (
    <>
      <FormSection title={strings.prompt}>
        <StringField name="sourceZh" label={strings.sourceZh} />
        <FieldRow>
          <LevelField />
          <SelectField name="focus" label={strings.focus} options={categories} />
        </FieldRow>
        <StringField name="hint" label={strings.hint} />
      </FormSection>
      <FormSection title={strings.grading} description={strings.gradingDescription}>
        <LinesField name="references" label={strings.references} hint={strings.referencesHint} />
        <ListField
          name="tips"
          title={strings.tips}
          itemName={strings.tip}
          createItem={() => ({ ...createBlankEntry(), note: '' })}
          summarize={summarizeEntry}
        >
          <EntryFields />
          <StringField name="note" label={strings.tipNote} hint={strings.tipNoteHint} />
        </ListField>
      </FormSection>
    </>
  );
}

function TranslationPromptPreview({ documents }: PreviewProps) {
  const strings = useDictionary(writingFormDictionary);
  const [prompt] = selectDocuments(documents, 'tutorPrompts', translationPromptSchema);
  const [answerKey] = selectDocuments(documents, 'answerKeys', translationKeySchema);
  if (!prompt || !answerKey) return null;
  return (
    <>
      <SourceCard sourceZh={prompt.sourceZh}>
        <Notice tone="gold" icon="bulb" message={prompt.hint} />
      </SourceCard>
      <ReviewNote
        icon="checkmark-circle"
        tone="success"
        title={strings.references}
        text={answerKey.references.join('\n')}
      />
      <ReviewNote
        icon="book"
        tone="accent"
        title={strings.tips}
        text={answerKey.tips.map((tip) => `${summarizeEntry(tip)}　${tip.note}`).join('\n')}
      />
    </>
  );
}

export const translationPromptKind: EditorKind = {
  name: 'translationPrompts',
  ownerCollection: 'tutorPrompts',
  sourceSchema: translationPromptSourceSchema,
  label: { 'zh-TW': '翻譯題', en: 'Translation prompts' },
  icon: 'swap-horizontal-outline',
  illustration: 'input-latin-letters',
  titleField: 'sourceZh',
  createSource: () => ({ level: '', sourceZh: '', focus: '', hint: '', references: [], tips: [] }),
  Form: TranslationPromptForm,
  Preview: TranslationPromptPreview,
};
