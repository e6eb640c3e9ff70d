import { Image } from 'expo-image';

/**
 * Returns a URI for the image at `mediaKey`: the cached file if there is one, which needs no network,
 * or else a signed URL. The Image component fills the cache when its `cacheKey` is `mediaKey`.
 */
export async function loadImageUri(mediaKey: string, getUrl: () => Promise<string>): Promise<string> {
  const cachePath = await Image.getCachePathAsync(mediaKey);
  return cachePath ? `file://${cachePath}` : getUrl();
}
