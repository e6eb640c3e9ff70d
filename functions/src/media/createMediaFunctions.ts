import { getMediaUrlCallable } from '@/domain/media/getMediaUrlCallable';

import { createCallable } from '../core/createCallable';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { grantMediaUrls } from './grantMediaUrls';

export function createMediaFunctions(dependencies: FunctionDependencies) {
  return {
    getMediaUrl: createCallable(getMediaUrlCallable, async ({ keys }, caller) => ({
      grants: await grantMediaUrls(dependencies, keys, caller),
    })),
  };
}
