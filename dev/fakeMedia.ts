import { AppError } from '@/domain/AppError';
import type { MediaStore } from '@/services/media/MediaStore';

import { getServiceBehavior, waitIfSlow } from './panel/serviceBehaviors';

async function simulateRequest(key: string): Promise<void> {
  await waitIfSlow('media');
  const behavior = getServiceBehavior('media');
  if (behavior === 'unreachable')
    throw new AppError('offline', `The fake media store cannot reach "${key}".`);
  if (behavior === 'refusing') throw new AppError('accessDenied', `The fake media store refuses "${key}".`);
}

/**
 * Returns the sample files through `mediaStore`, so the real function checks access. The developer panel
 * can make it slow, unreachable or refusing.
 */
export function createFakeMedia(mediaStore: MediaStore): MediaStore {
  return {
    async getUrl(key) {
      await simulateRequest(key);
      return mediaStore.getUrl(key);
    },
    async download(key, onProgress, request) {
      await simulateRequest(key);
      return mediaStore.download(key, onProgress, request);
    },
  };
}
