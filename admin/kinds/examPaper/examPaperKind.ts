import { paperSourceSchema } from '@/domain/exams/paperSource';

import type { EditorKind } from '../EditorKind';
import { PaperForm } from './PaperForm';
import { PaperPreview } from './PaperPreview';

export const examPaperKind: EditorKind = {
  name: 'examPapers',
  ownerCollection: 'examPapers',
  sourceSchema: paperSourceSchema,
  label: { 'zh-TW': '試卷', en: 'Exam papers' },
  icon: 'school-outline',
  illustration: 'memo',
  titleField: 'title',
  createSource: () => ({
    exam: '',
    title: '',
    isShort: false,
    timeLimitMin: null,
    scale: 'percent',
    sections: [],
  }),
  Form: PaperForm,
  Preview: PaperPreview,
};
