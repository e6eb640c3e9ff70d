import type { HistorySource } from '@/app/progress/HistorySource';
import { type Attempt, attemptSchema } from '@/domain/exams/attempt';

import { AttemptRow } from './AttemptRow';

export const testAttemptHistory: HistorySource<Attempt> = {
  collection: 'testAttempts',
  orderField: 'startedAt',
  schema: attemptSchema,
  label: { 'zh-TW': '測驗', en: 'Tests' },
  illustration: 'clipboard',
  emptyTitle: { 'zh-TW': '還沒有測驗紀錄', en: 'No tests yet' },
  getId: (attempt) => attempt.id,
  getTitle: (attempt) => attempt.paperTitle,
  Row: AttemptRow,
};
