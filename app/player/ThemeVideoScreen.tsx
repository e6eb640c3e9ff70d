import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';

import { themeVideoContentSchema, themeVideoSchema } from '@/domain/content/themeVideo';

import { LockedVideo } from './LockedVideo';
import { PlayerLoader } from './PlayerLoader';
import { useGatedDocuments } from '@/hooks/useGatedDocuments';

const CONTENTS = { name: 'themeVideoContents', schema: themeVideoContentSchema };
const SUMMARIES = { name: 'themeVideos', schema: themeVideoSchema };

export function ThemeVideoScreen({ route }: StaticScreenProps<{ videoId: string; startSec?: number }>) {
  const { videoId, startSec } = route.params;
  const { content, summary, ...request } = useGatedDocuments(videoId, CONTENTS, SUMMARIES);
  const video = useMemo(() => content && { kind: 'theme' as const, ...content }, [content]);

  if (summary) return <LockedVideo summary={summary} feature="theme" />;
  return <PlayerLoader key={videoId} mediaId={videoId} startSec={startSec} data={video} {...request} />;
}
