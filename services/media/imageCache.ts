import { Image } from 'expo-image';

import type { ImageCache } from './ImageCache.types';

/** expo-image's cache. The Image component fills it when its `cacheKey` is the storage key. */
export const imageCache: ImageCache = {
  async loadUri(mediaKey, getUrl) {
    const cachePath = await Image.getCachePathAsync(mediaKey);
    return cachePath ? `file://${cachePath}` : getUrl();
  },
  async clear() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
