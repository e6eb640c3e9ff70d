import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';

import { lessonContentSchema, lessonSchema } from '@/domain/content/lesson';

import { LockedVideo } from './LockedVideo';
import type { PlayableVideo } from './PlayableVideo';
import { PlayerLoader } from './PlayerLoader';
import { useGatedDocuments } from '@/hooks/useGatedDocuments';

const CONTENTS = { name: 'lessonContents', schema: lessonContentSchema };
const SUMMARIES = { name: 'lessons', schema: lessonSchema };

export function LessonScreen({ route }: StaticScreenProps<{ lessonId: string; startSec?: number }>) {
  const { lessonId, startSec } = route.params;
  const { content, summary, ...request } = useGatedDocuments(lessonId, CONTENTS, SUMMARIES);

  const video = useMemo((): PlayableVideo | undefined => {
    if (content) return { kind: 'lesson', ...content };
    return summary?.preview ? { kind: 'preview', ...summary, ...summary.preview } : undefined;
  }, [content, summary]);

  if (summary && !summary.preview) return <LockedVideo summary={summary} feature="lesson" />;
  return <PlayerLoader key={lessonId} mediaId={lessonId} startSec={startSec} data={video} {...request} />;
}
