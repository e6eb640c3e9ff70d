import { useQuery } from '@tanstack/react-query';

import { MINUTE_MS } from '@/domain/time/duration';
import { useServices } from '@/hooks/useRuntime';
import { loadImageUri } from '@/services/media/loadImageUri';

/** Returns a URI for the image at `mediaKey`. An image that has been shown once needs no network again. */
export function useImageUri(mediaKey: string): string | undefined {
  const { mediaStore } = useServices();
  return useQuery({
    queryKey: ['imageUri', mediaKey],
    queryFn: () => loadImageUri(mediaKey, () => mediaStore.getUrl(mediaKey)),
    networkMode: 'offlineFirst',
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
  }).data;
}
