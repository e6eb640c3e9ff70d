import { onDocumentWritten } from 'firebase-functions/firestore';

import { FUNCTIONS_REGION } from '@/domain/Callable';

import { createScheduledFunction } from '../core/createScheduledFunction';
import type { FunctionDependencies } from '../core/FunctionDependencies';
import { announceNewIssues } from './announceNewIssues';
import { removeFormerTokenHolders } from './removeFormerTokenHolders';

export function createPushFunctions(dependencies: FunctionDependencies) {
  return {
    // It runs daily, so that an issue published after the 1st is announced the next morning.
    announceNewIssues: createScheduledFunction(
      {
        schedule: '0 8 * * *',
        timeoutSeconds: 1800,
        memory: '512MiB',
        retryCount: 3,
        minBackoffSeconds: 300,
      },
      () => announceNewIssues(dependencies),
    ),
    deduplicatePushToken: onDocumentWritten(
      { document: 'users/{uid}/pushTokens/{deviceId}', region: FUNCTIONS_REGION },
      async ({ data }) => {
        if (!data?.after.exists) return;
        // The monthly push also writes these documents, but leaves updatedAt as it is.
        if (data.before.get('updatedAt')?.isEqual(data.after.get('updatedAt'))) return;
        await removeFormerTokenHolders(dependencies.firestore, data.after.get('token'));
      },
    ),
  };
}
