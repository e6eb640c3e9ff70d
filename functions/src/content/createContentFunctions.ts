import {
  createContentUploadCallable,
  previewContentCallable,
  publishContentCallable,
  withdrawContentCallable,
} from '@/domain/publishing/publishingCallables';

import { createCallable } from '../core/createCallable';
import { createScheduledFunction } from '../core/createScheduledFunction';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { requireEditor } from '../core/guards';
import { updateContentStatus } from './contentStore';
import { createContentUpload } from './createContentUpload';
import { deleteReplacedFiles } from './deleteReplacedFiles';
import { publishDueContent } from './publishDueContent';

/** Building an item loads the pronouncing dictionary and the preview video. */
const BUILD_OPTIONS = { memory: '1GiB', concurrency: 2 } as const;

export function createContentFunctions(dependencies: FunctionDependencies) {
  const { firestore, objectStorage, getNow } = dependencies;

  return {
    previewContent: createCallable(
      previewContentCallable,
      async (request, caller) => {
        requireEditor(caller);
        const { previewContent } = await import('./editorActions');
        return previewContent(dependencies, request);
      },
      BUILD_OPTIONS,
    ),
    publishContent: createCallable(
      publishContentCallable,
      async (request, caller) => {
        requireEditor(caller);
        const { publishContent } = await import('./editorActions');
        return publishContent(dependencies, request);
      },
      BUILD_OPTIONS,
    ),
    withdrawContent: createCallable(withdrawContentCallable, ({ itemId }, caller) => {
      requireEditor(caller);
      return updateContentStatus(firestore, itemId, () => 'withdrawn');
    }),
    createContentUpload: createCallable(createContentUploadCallable, (request, caller) => {
      requireEditor(caller);
      return createContentUpload(objectStorage, request);
    }),
    publishDueContent: createScheduledFunction({ schedule: '*/5 * * * *' }, () =>
      publishDueContent(firestore, getNow()),
    ),
    deleteReplacedFiles: createScheduledFunction({ schedule: '0 4 * * 0', timeoutSeconds: 1800 }, () =>
      deleteReplacedFiles(dependencies),
    ),
  };
}
