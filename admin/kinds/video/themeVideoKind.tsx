import {
  THEME_CATEGORIES,
  THEME_CATEGORY_LABELS,
  themeVideoContentSchema,
} from '@/domain/content/themeVideo';
import { themeVideoSourceSchema } from '@/domain/publishing/themeVideoSource';
import { getTaipeiDateParts } from '@/domain/time/taipeiTime';
import { useDictionary } from '@/hooks/useDictionary';
import { useLanguage } from '@/hooks/useLanguage';

import { SelectField } from '../../form/choiceFields';
import { FieldRow, FormSection } from '../../form/layout';
import { NumberField } from '../../form/textFields';
import { magazineFormDictionary } from '../../i18n/magazine';
import { LevelField, TitleFields } from '../commonFields';
import { selectDocuments, type EditorKind, type PreviewProps } from '../EditorKind';
import { GlossarySection } from './GlossarySection';
import { createBlankVideo, ExplanationList, VideoFields } from './VideoFields';
import { VideoPreview } from './VideoPreview';

function ThemeVideoForm() {
  const strings = useDictionary(magazineFormDictionary);
  const language = useLanguage();
  const categories = Object.fromEntries(
    THEME_CATEGORIES.map((name) => [name, THEME_CATEGORY_LABELS[name][language]]),
  );
  return (
    <>
      <FormSection title={strings.basics}>
        <TitleFields />
        <FieldRow>
          <SelectField name="category" label={strings.category} options={categories} />
          <LevelField />
          <NumberField name="year" label={strings.year} />
        </FieldRow>
      </FormSection>
      <FormSection title={strings.videoSection}>
        <VideoFields />
      </FormSection>
      <FormSection title={strings.explanations}>
        <ExplanationList />
      </FormSection>
      <GlossarySection />
    </>
  );
}

function ThemeVideoPreview({ documents }: PreviewProps) {
  return selectDocuments(documents, 'themeVideoContents', themeVideoContentSchema).map((video) => (
    <VideoPreview key={video.id} video={{ kind: 'theme', ...video }} />
  ));
}

export const themeVideoKind: EditorKind = {
  name: 'themeVideos',
  ownerCollection: 'themeVideos',
  sourceSchema: themeVideoSourceSchema,
  label: { 'zh-TW': '主題影片', en: 'Theme videos' },
  icon: 'play-circle-outline',
  illustration: 'clapper-board',
  titleField: 'title',
  createSource: () => ({
    ...createBlankVideo(),
    category: '',
    level: '',
    year: getTaipeiDateParts(Date.now()).year,
    glossary: [],
  }),
  Form: ThemeVideoForm,
  Preview: ThemeVideoPreview,
};
