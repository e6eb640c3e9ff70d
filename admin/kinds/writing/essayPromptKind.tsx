import { ReviewNote } from '@/app/exams/results/ReviewNote';
import { PromptCard } from '@/app/essay/PromptCard';
import { essayPromptSchema, essayPromptSourceSchema } from '@/domain/writing/writingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { SwitchField } from '../../form/choiceFields';
import { FieldRow, FormSection } from '../../form/layout';
import { LinesField, StringField } from '../../form/textFields';
import { writingFormDictionary } from '../../i18n/writing';
import { BLANK_TITLES, LevelField, TitleFields } from '../commonFields';
import { selectDocuments, type EditorKind, type PreviewProps } from '../EditorKind';

function EssayPromptForm() {
  const strings = useDictionary(writingFormDictionary);
  return (
    <>
      <FormSection title={strings.prompt}>
        <TitleFields />
        <FieldRow>
          <StringField name="prompt" label={strings.promptEn} isMultiline />
          <StringField name="promptZh" label={strings.promptZh} isMultiline />
        </FieldRow>
        <LevelField />
        <SwitchField name="isGsatStyle" label={strings.isGsatStyle} />
      </FormSection>
      <FormSection title={strings.grading}>
        <LinesField name="topicKeywords" label={strings.topicKeywords} hint={strings.topicKeywordsHint} />
      </FormSection>
    </>
  );
}

function EssayPromptPreview({ documents }: PreviewProps) {
  const strings = useDictionary(writingFormDictionary);
  const [prompt] = selectDocuments(documents, 'tutorPrompts', essayPromptSchema);
  if (!prompt) return null;
  return (
    <>
      <PromptCard prompt={prompt} />
      <ReviewNote
        icon="create-outline"
        tone="accent"
        title={strings.prompt}
        text={`${prompt.prompt}\n${prompt.promptZh}`}
      />
      <ReviewNote
        icon="key-outline"
        tone="gold"
        title={strings.topicKeywords}
        text={prompt.topicKeywords.join(', ')}
      />
    </>
  );
}

export const essayPromptKind: EditorKind = {
  name: 'essayPrompts',
  ownerCollection: 'tutorPrompts',
  sourceSchema: essayPromptSourceSchema,
  label: { 'zh-TW': '作文題', en: 'Essay prompts' },
  icon: 'document-text-outline',
  illustration: 'fountain-pen',
  titleField: 'title',
  createSource: () => ({
    ...BLANK_TITLES,
    level: '',
    isGsatStyle: false,
    prompt: '',
    promptZh: '',
    topicKeywords: [],
  }),
  Form: EssayPromptForm,
  Preview: EssayPromptPreview,
};
