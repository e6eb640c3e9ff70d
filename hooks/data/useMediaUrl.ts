import { queryOptions, useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/duration';
import { useServices } from '@/hooks/useRuntime';
import { MEDIA_URL_KEY } from '@/services/cache/cachePolicy';
import type { MediaStore } from '@/services/media/MediaStore';

import { getQueryError, type Resource } from './Resource';

/** Well below the lifetime of a signed URL, so that a cached one is still valid when it is used. */
const URL_CACHE_MS = 5 * MINUTE_MS;

export function getMediaUrlOptions(mediaStore: MediaStore, mediaKey: string) {
  return queryOptions({
    queryKey: [MEDIA_URL_KEY, mediaKey],
    queryFn: () => mediaStore.getUrl(mediaKey),
    staleTime: URL_CACHE_MS,
    gcTime: URL_CACHE_MS,
    // A new URL would restart whatever is playing, so a mounted one changes only on `refetch`.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });
}

/** Returns a signed URL for `mediaKey`. `refetch` renews it. A null key requests nothing. */
export function useMediaUrl(mediaKey: string | null): Resource<string> {
  const result = useQuery({
    ...getMediaUrlOptions(useServices().mediaStore, mediaKey ?? ''),
    enabled: mediaKey !== null,
  });
  return { data: result.data, error: getQueryError(result), refetch: result.refetch };
}
