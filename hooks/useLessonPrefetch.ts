import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { lessonContentSchema, lessonSchema } from '@/domain/content/lesson';
import { getMediaUrlOptions } from './data/useMediaUrl';
import { useDocument } from './data/useDocument';
import { useAccess } from './useAccess';
import { useServices } from './useRuntime';

/** Loads the lesson that the learner is likely to open next, or its preview, at the cost of one read. */
export function useLessonPrefetch(lessonId: string | null): void {
  const { mediaStore } = useServices();
  const queryClient = useQueryClient();
  const { state } = useAccess();
  const contentPath = lessonId !== null && state === 'granted' ? `lessonContents/${lessonId}` : null;
  const previewPath = lessonId !== null && state === 'denied' ? `lessons/${lessonId}` : null;
  const content = useDocument(contentPath, lessonContentSchema).data;
  const preview = useDocument(previewPath, lessonSchema).data?.preview;
  const videoKey = (content ?? preview)?.videoKey;

  useEffect(() => {
    if (videoKey !== undefined) void queryClient.prefetchQuery(getMediaUrlOptions(mediaStore, videoKey));
  }, [queryClient, mediaStore, videoKey]);
}
