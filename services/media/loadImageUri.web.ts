import { createStore, get, set } from 'idb-keyval';

import { AppError } from '@/domain/AppError';
import { logError } from '@/services/logError';

const images = createStore('moonread-images', 'images');

async function fetchImage(mediaKey: string, url: string): Promise<Blob> {
  const response = await fetch(url).catch((error) => {
    throw new AppError('offline', `Fetching the image ${mediaKey} failed.`, { cause: error });
  });
  if (!response.ok)
    throw new AppError('notFound', `The image ${mediaKey} returned status ${response.status}.`);
  const blob = await response.blob();
  set(mediaKey, blob, images).catch((error) => logError(`Caching the image ${mediaKey}`, error));
  return blob;
}

/** Keeps images in IndexedDB by key. The HTTP cache cannot, because every signed URL is different. */
export async function loadImageUri(mediaKey: string, getUrl: () => Promise<string>): Promise<string> {
  const blob = (await get<Blob>(mediaKey, images)) ?? (await fetchImage(mediaKey, await getUrl()));
  return URL.createObjectURL(blob);
}
