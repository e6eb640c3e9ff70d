import DataLoader from 'dataloader';

import { AppError } from '@/domain/AppError';
import { getMediaUrlCallable, MAX_MEDIA_KEY_COUNT } from '@/domain/media/getMediaUrlCallable';
import { fileStore } from '@/services/files/fileStore';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';

import type { MediaStore } from './MediaStore';

/** Long enough for the images of one screen to finish their cache lookups and join the same request. */
const BATCH_WINDOW_MS = 10;

export function createMediaStore(functions: FunctionsClient): MediaStore {
  async function requestUrls(keys: readonly string[]): Promise<(string | Error)[]> {
    const { grants } = await functions.call(getMediaUrlCallable, { keys: [...keys] });
    return grants.map((grant, index) =>
      grant.status === 'granted'
        ? grant.url
        : new AppError('accessDenied', `No access to key "${keys[index]}".`),
    );
  }

  const urlLoader = new DataLoader(requestUrls, {
    cache: false,
    maxBatchSize: MAX_MEDIA_KEY_COUNT,
    batchScheduleFn: (dispatch) => setTimeout(dispatch, BATCH_WINDOW_MS),
  });

  return {
    getUrl: (key) => urlLoader.load(key),
    async download(key, onProgress, request) {
      await fileStore.downloadFile({ ...request, url: await urlLoader.load(key), onProgress });
    },
  };
}
