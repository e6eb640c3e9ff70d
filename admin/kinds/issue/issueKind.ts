import { issueSourceSchema } from '@/domain/publishing/issueSource';
import { getTaipeiMonthStart } from '@/domain/time/taipeiTime';

import { BLANK_TITLES } from '../commonFields';
import type { EditorKind } from '../EditorKind';
import { IssueForm } from './IssueForm';
import { IssuePreview } from './IssuePreview';

export const issueKind: EditorKind = {
  name: 'issues',
  ownerCollection: 'issues',
  sourceSchema: issueSourceSchema,
  label: { 'zh-TW': '雜誌', en: 'Issues' },
  icon: 'library-outline',
  illustration: 'books',
  titleField: 'title',
  createSource: () => ({
    ...BLANK_TITLES,
    level: '',
    month: '',
    coverKey: null,
    textbookPdfKey: null,
    flashcardPdfKey: null,
    preview: { lessonId: '', videoKey: null },
    lessons: [],
    extraArticles: [],
    wordList: [],
    glossary: [],
  }),
  getDefaultPublishAt: ({ month }) => getTaipeiMonthStart(String(month)),
  Form: IssueForm,
  Preview: IssuePreview,
};
