import type { QueryClient } from '@tanstack/react-query';

import { IMAGE_URI_KEY } from '@/services/cache/cachePolicy';

import { imageCache } from './imageCache';

/** Deletes every cached image, since expo-image cannot delete single ones. Mounted images load again. */
export async function clearImages(queryClient: QueryClient): Promise<void> {
  await imageCache.clear();
  void queryClient.resetQueries({ queryKey: [IMAGE_URI_KEY] });
}
