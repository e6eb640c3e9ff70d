import { PROMPT_PICTURES } from '@/domain/speaking/speakingPrompts';
import { useDictionary } from '@/hooks/useDictionary';

import { SelectField } from '../../form/choiceFields';
import { FileField } from '../../form/FileField';
import { FieldRow, FormSection } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { LinesField, StringField } from '../../form/textFields';
import { speakingFormDictionary } from '../../i18n/speaking';
import { LevelField, TitleFields } from '../commonFields';

const PICTURE_OPTIONS = Object.fromEntries(PROMPT_PICTURES.map((name) => [name, name.replaceAll('-', ' ')]));

export function SentenceSetForm() {
  const strings = useDictionary(speakingFormDictionary);
  return (
    <>
      <FormSection title={strings.basics}>
        <TitleFields />
        <LevelField />
      </FormSection>
      <FormSection title={strings.sentences} description={strings.sentencesDescription}>
        <ListField
          name="sentences"
          itemName={strings.sentence}
          createItem={() => ({ en: '', zh: '', audioKey: null })}
          summarize={({ en }) => en}
        >
          <StringField name="en" label={strings.english} />
          <StringField name="zh" label={strings.chinese} />
          <FileField name="audioKey" label={strings.audio} isOptional />
        </ListField>
      </FormSection>
    </>
  );
}

function StepFields() {
  const strings = useDictionary(speakingFormDictionary);
  return (
    <>
      <StringField name="name" label={strings.stepName} />
      <StringField name="line" label={strings.line} />
      <StringField name="lineZh" label={strings.lineZh} />
      <StringField name="hint" label={strings.hint} />
      <ListField
        name="replies"
        title={strings.replies}
        itemName={strings.reply}
        createItem={() => ({ text: '', nextStep: '' })}
        summarize={({ text }) => text}
      >
        <StringField name="text" label={strings.english} />
        <StringField name="nextStep" label={strings.nextStep} hint={strings.nextStepHint} />
      </ListField>
    </>
  );
}

export function ScenarioForm() {
  const strings = useDictionary(speakingFormDictionary);
  return (
    <>
      <FormSection title={strings.basics}>
        <TitleFields />
        <FieldRow>
          <LevelField />
          <SelectField name="picture" label={strings.picture} options={PICTURE_OPTIONS} />
          <StringField name="character" label={strings.character} />
        </FieldRow>
        <FieldRow>
          <StringField name="goal" label={strings.goal} />
          <StringField name="goalZh" label={strings.goalZh} />
        </FieldRow>
      </FormSection>
      <FormSection title={strings.steps} description={strings.stepsDescription}>
        <ListField
          name="steps"
          itemName={strings.step}
          createItem={() => ({ name: '', line: '', lineZh: '', hint: '', replies: [] })}
          summarize={({ name, line }) => `${name}: ${line}`}
        >
          <StepFields />
        </ListField>
      </FormSection>
    </>
  );
}

export function TopicForm() {
  const strings = useDictionary(speakingFormDictionary);
  return (
    <>
      <FormSection title={strings.basics}>
        <TitleFields />
        <SelectField name="picture" label={strings.picture} options={PICTURE_OPTIONS} />
        <StringField name="opening" label={strings.opening} />
        <StringField name="tutorAnswer" label={strings.tutorAnswer} />
        <LinesField name="questions" label={strings.questions} />
      </FormSection>
      <FormSection title={strings.reactions} description={strings.reactionsDescription}>
        <ListField
          name="reactions"
          itemName={strings.reaction}
          createItem={() => ({ keywords: [], reply: '' })}
          summarize={({ reply }) => reply}
        >
          <LinesField name="keywords" label={strings.keywords} />
          <StringField name="reply" label={strings.reactionReply} />
        </ListField>
      </FormSection>
    </>
  );
}
