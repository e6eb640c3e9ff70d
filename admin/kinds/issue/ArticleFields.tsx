import { useDictionary } from '@/hooks/useDictionary';

import { FileField } from '../../form/FileField';
import { FieldRow } from '../../form/layout';
import { ListField } from '../../form/ListField';
import { StringField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';
import { QuizList } from './QuizList';

export function createBlankArticle() {
  return { pictureKey: null, article: [], quiz: [] };
}

export function ArticleFields() {
  const strings = useDictionary(magazineFormDictionary);
  return (
    <>
      <ListField
        name="article"
        title={strings.article}
        itemName={strings.paragraph}
        createItem={() => ({ en: '', zh: '', pictureKey: null })}
        summarize={({ en }) => en}
      >
        <FieldRow>
          <StringField name="en" label={strings.english} hint={strings.paragraphHint} isMultiline />
          <StringField name="zh" label={strings.chinese} isMultiline />
        </FieldRow>
        <FileField name="pictureKey" label={strings.paragraphPicture} isOptional />
      </ListField>
      <QuizList />
      <FileField name="pictureKey" label={strings.picture} isOptional />
    </>
  );
}
