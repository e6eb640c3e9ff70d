import { httpsCallable, type Functions } from 'firebase/functions';

import { AppError } from '@/domain/AppError';
import type { Connectivity } from '@/services/connectivity/Connectivity';
import { sendRequest } from '@/services/firebase/firebaseErrors';
import { DEFAULT_TIMEOUT_MS } from '@/services/withTimeout';

import type { FunctionsClient } from './FunctionsClient';

export function createFunctionsClient(functions: Functions, connectivity: Connectivity): FunctionsClient {
  return {
    async call({ name, responseSchema, timeoutMs = DEFAULT_TIMEOUT_MS }, request) {
      if (!connectivity.getState().isOnline)
        throw new AppError('offline', `Cannot call ${name} while offline.`);
      const { data } = await sendRequest(
        httpsCallable(functions, name, { timeout: timeoutMs })(request),
        timeoutMs,
      );
      const response = responseSchema.safeParse(data);
      if (!response.success)
        throw new AppError('unknown', `${name} returned an invalid response: ${response.error}`);
      return response.data;
    },
  };
}
