import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { MediaImage } from '@/components/MediaImage';
import { ListRow } from '@/components/ui';
import { progressDictionary } from '@/constants/i18n/progress';
import { radii } from '@/constants/layout';
import { watchProgressSchema, type WatchProgress } from '@/domain/progress/watchProgress';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock, useFormatters } from '@/hooks/useFormatters';
import { useSession } from '@/hooks/useSession';

import type { HistoryRowProps, HistorySource } from './HistorySource';

function LessonHistoryRow({ record, action }: HistoryRowProps<WatchProgress>) {
  const navigation = useNavigation();
  const strings = useDictionary(progressDictionary);
  const { clock } = useSession();
  const { formatRelativeDate } = useFormatters();
  const status = record.completed ? strings.completed : strings.stoppedAt(formatClock(record.positionSec));

  function openVideo() {
    if (record.kind === 'lesson') navigation.navigate('Lesson', { lessonId: record.mediaId });
    else navigation.navigate('ThemeVideo', { videoId: record.mediaId });
  }

  return (
    <ListRow
      leading={<MediaImage mediaKey={record.thumbnailKey} style={styles.thumbnail} />}
      title={record.title}
      subtitle={`${status} · ${formatRelativeDate(record.updatedAt, clock.getTime())}`}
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

const styles = StyleSheet.create({ thumbnail: { width: 72, height: 44, borderRadius: radii.small } });
