import { useNavigation } from '@react-navigation/native';

import type { WatchProgress } from '@/domain/progress/watchProgress';

/** Returns a function that opens the lesson or theme video of `record`. */
export function useOpenWatchedVideo({ kind, mediaId }: WatchProgress): () => void {
  const navigation = useNavigation();
  return () => {
    if (kind === 'lesson') navigation.navigate('Lesson', { lessonId: mediaId });
    else navigation.navigate('ThemeVideo', { videoId: mediaId });
  };
}
