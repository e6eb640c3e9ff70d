import { CatalogImage } from '@/components/CatalogImage';
import { ListRow } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { punctuationDictionary } from '@/constants/i18n/punctuation';
import { watchProgressSchema, type WatchProgress } from '@/domain/progress/watchProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock, useFormatters } from '@/hooks/useFormatters';
import { useLayout } from '@/hooks/useLayout';
import { useSession } from '@/hooks/useSession';

import type { HistoryRowProps, HistorySource } from './HistorySource';
import { useOpenWatchedVideo } from './useOpenWatchedVideo';

function LessonHistoryRow({ record, action }: HistoryRowProps<WatchProgress>) {
  const openVideo = useOpenWatchedVideo(record);
  const { isNarrow } = useLayout();
  const strings = useDictionary(progressDictionary);
  const { joinFacts } = useDictionary(punctuationDictionary);
  const { clock } = useSession();
  const { formatRelativeDate } = useFormatters();
  const status = record.completed ? strings.completed : strings.stoppedAt(formatClock(record.positionSec));

  return (
    <ListRow
      leading={<CatalogImage mediaKey={record.thumbnailKey} style={{ width: isNarrow ? 52 : 76 }} />}
      title={record.title}
      subtitle={joinFacts(status, formatRelativeDate(record.updatedAt, clock.getTime()))}
      onPress={openVideo}
      action={action}
    />
  );
}

export const lessonHistory: HistorySource<WatchProgress> = {
  collection: 'watchProgress',
  orderField: 'updatedAt',
  schema: watchProgressSchema,
  label: { 'zh-TW': '課程', en: 'Lessons' },
  illustration: 'clapper-board',
  emptyTitle: { 'zh-TW': '還沒有看過任何課程', en: 'No lessons watched yet' },
  getId: (record) => record.mediaId,
  getTitle: (record) => record.title,
  Row: LessonHistoryRow,
};
