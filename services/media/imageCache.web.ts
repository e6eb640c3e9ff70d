import { clear, createStore, get, set } from 'idb-keyval';

import { AppError } from '@/domain/AppError';
import { logError } from '@/services/logError';

import type { ImageCache } from './ImageCache.types';

const images = createStore('moonread-images', 'images');
/** An object URL keeps its image in memory until it is revoked, so each image gets only one. */
const objectUrls = new Map<string, string>();

async function fetchImage(mediaKey: string, url: string): Promise<Blob> {
  const response = await fetch(url, { cache: 'no-store' }).catch((error) => {
    throw new AppError('offline', `Fetching the image ${mediaKey} failed.`, { cause: error });
  });
  if (!response.ok)
    throw new AppError('notFound', `The image ${mediaKey} returned status ${response.status}.`);
  const blob = await response.blob();
  set(mediaKey, blob, images).catch((error) => logError(`Caching the image ${mediaKey}`, error));
  return blob;
}

/** Keeps images in IndexedDB by key. The HTTP cache cannot, because every signed URL is different. */
export const imageCache: ImageCache = {
  async loadUri(mediaKey, getUrl) {
    const blob = (await get<Blob>(mediaKey, images)) ?? (await fetchImage(mediaKey, await getUrl()));
    const objectUrl = objectUrls.get(mediaKey) ?? URL.createObjectURL(blob);
    objectUrls.set(mediaKey, objectUrl);
    return objectUrl;
  },
  async clear() {
    objectUrls.forEach((objectUrl) => URL.revokeObjectURL(objectUrl));
    objectUrls.clear();
    await clear(images);
  },
};
