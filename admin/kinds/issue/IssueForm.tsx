import { useDictionary } from '@/hooks/useDictionary';

import { createContentId } from '../../content/createContentId';
import { wordListCsvFormat } from '../../csv/wordFormats';
import { MonthField, SelectField } from '../../form/choiceFields';
import { FileField } from '../../form/FileField';
import { useFieldValue } from '../../form/formContext';
import { FieldRow, FormSection } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { magazineFormDictionary } from '../../i18n/magazine';
import { BLANK_EXAMPLE, BLANK_TITLES, ExampleFields, LevelField, TitleFields } from '../commonFields';
import { createBlankEntry, EntryFields, GlossarySection, summarizeEntry } from '../video/GlossarySection';
import { createBlankVideo, ExplanationList, VideoFields } from '../video/VideoFields';
import { ArticleFields, createBlankArticle } from './ArticleFields';

const createBlankLesson = () => ({ id: createContentId(), ...createBlankVideo(), ...createBlankArticle() });
const createBlankWord = () => ({ ...createBlankEntry(), ...BLANK_EXAMPLE, audioKey: null as string | null });
const summarizeTitles = ({ title, titleZh }: typeof BLANK_TITLES) => `${title}　${titleZh}`;

function PreviewLessonField() {
  const strings = useDictionary(magazineFormDictionary);
  const lessons = useFieldValue<{ id: string; title: string }[]>('lessons');
  const options = Object.fromEntries(lessons.map(({ id, title }, index) => [id, `${index + 1}. ${title}`]));
  return <SelectField name="preview.lessonId" label={strings.previewLesson} options={options} />;
}

export function IssueForm() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <>
      <FormSection title={strings.basics}>
        <TitleFields />
        <FieldRow>
          <LevelField />
          <MonthField name="month" label={strings.month} />
        </FieldRow>
        <FieldRow>
          <FileField name="coverKey" label={strings.cover} />
          <FileField name="textbookPdfKey" label={strings.textbookPdf} />
          <FileField name="flashcardPdfKey" label={strings.flashcardPdf} />
        </FieldRow>
      </FormSection>
      <FormSection title={strings.lessons}>
        <ListField
          name="lessons"
          itemName={strings.lesson}
          createItem={createBlankLesson}
          summarize={summarizeTitles}
        >
          <TitleFields />
          <VideoFields />
          <ExplanationList title={strings.explanations} />
          <ArticleFields />
        </ListField>
      </FormSection>
      <FormSection title={strings.freePreview} description={strings.freePreviewDescription}>
        <FieldRow>
          <PreviewLessonField />
          <FileField name="preview.videoKey" label={strings.previewVideo} />
        </FieldRow>
      </FormSection>
      <FormSection title={strings.extraArticles} description={strings.extraArticlesDescription}>
        <ListField
          name="extraArticles"
          itemName={strings.extraArticle}
          createItem={() => ({ ...BLANK_TITLES, ...createBlankArticle() })}
          summarize={summarizeTitles}
        >
          <TitleFields />
          <ArticleFields />
        </ListField>
      </FormSection>
      <FormSection title={strings.wordList} description={strings.wordListDescription}>
        <ListField<ReturnType<typeof createBlankWord>>
          name="wordList"
          itemName={strings.word}
          createItem={createBlankWord}
          summarize={summarizeEntry}
          csvFormat={wordListCsvFormat}
        >
          <EntryFields />
          <ExampleFields />
          <FileField name="audioKey" label={strings.audio} isOptional />
        </ListField>
      </FormSection>
      <GlossarySection />
    </>
  );
}
