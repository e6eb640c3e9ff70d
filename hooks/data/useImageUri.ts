import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/duration';
import { useServices } from '@/hooks/useRuntime';
import { IMAGE_URI_KEY } from '@/services/cache/cachePolicy';
import { imageCache } from '@/services/media/imageCache';

/** Returns a URI for the image at `mediaKey`. An image that has been shown once needs no network again. */
export function useImageUri(mediaKey: string): string | undefined {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: [IMAGE_URI_KEY, mediaKey],
    queryFn: () => imageCache.loadUri(mediaKey, () => mediaStore.getUrl(mediaKey)),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
  }).data;
}
