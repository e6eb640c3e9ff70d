import { examsDictionary } from '@/constants/i18n/exams';
import { EXAMS } from '@/domain/exams/exam';
import { useDictionary } from '@/hooks/useDictionary';

import { createGroup, examGroupCsvFormat, type GroupSource } from '../../csv/questionFormats';
import { SelectField, SwitchField } from '../../form/choiceFields';
import { FieldRow, FormSection } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { NumberField, StringField } from '../../form/textFields';
import { paperFormDictionary } from '../../i18n/paper';
import { GroupFields } from './GroupFields';
import { createBlankItem } from './ItemFields';

function createBlankSection() {
  return { name: '', instructions: '', skill: 'reading', playLimit: null, groups: [] as GroupSource[] };
}

function summarizeGroup({ passage, transcript, items }: GroupSource): string {
  return passage || items[0]?.stem || transcript;
}

export function PaperForm() {
  const strings = useDictionary(paperFormDictionary);
  const { exams } = useDictionary(examsDictionary);
  const countQuestions = (groups: GroupSource[]) =>
    strings.questionCount(groups.flatMap(({ items }) => items).length);

  return (
    <>
      <FormSection title={strings.basics} description={strings.basicsDescription}>
        <StringField name="title" label={strings.title} />
        <FieldRow>
          <SelectField
            name="exam"
            label={strings.exam}
            options={Object.fromEntries(EXAMS.map((exam) => [exam, exams[exam].name]))}
          />
          <SelectField name="scale" label={strings.scale} options={strings.scales} />
          <NumberField name="timeLimitMin" label={strings.timeLimitMin} />
        </FieldRow>
        <SwitchField name="isShort" label={strings.isShort} hint={strings.isShortHint} />
      </FormSection>
      <FormSection title={strings.section}>
        <ListField
          name="sections"
          itemName={strings.section}
          createItem={createBlankSection}
          summarize={({ name, groups }) => `${name}　${countQuestions(groups)}`}
        >
          <FieldRow>
            <StringField name="name" label={strings.sectionName} />
            <SelectField name="skill" label={strings.skill} options={strings.skills} />
            <NumberField name="playLimit" label={strings.playLimit} hint={strings.playLimitHint} />
          </FieldRow>
          <StringField name="instructions" label={strings.instructions} />
          <ListField
            name="groups"
            itemName={strings.group}
            createItem={() => createGroup([createBlankItem()])}
            summarize={summarizeGroup}
            csvFormat={examGroupCsvFormat}
          >
            <GroupFields />
          </ListField>
        </ListField>
      </FormSection>
    </>
  );
}
