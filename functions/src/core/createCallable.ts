import { HttpsError, onCall, type CallableOptions, type FunctionsErrorCode } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import { AppError, type AppErrorCode } from '@/domain/AppError';
import { FUNCTIONS_REGION, type Callable } from '@/domain/Callable';
import { SECOND_MS } from '@/domain/time/duration';

/** The signed-in user behind a request, read from the verified ID token. */
export interface Caller {
  uid: string;
  isEditor: boolean;
  /** When the user last presented a credential. Token refreshes do not change it. */
  authenticatedAt: number;
}

const MIN_TIMEOUT_SEC = 60;

const STATUS_BY_ERROR_CODE: Partial<Record<AppErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  accessDenied: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  conflict: 'aborted',
  rateLimited: 'resource-exhausted',
  quotaExceeded: 'resource-exhausted',
  timeout: 'deadline-exceeded',
  storeUnavailable: 'unavailable',
  unknown: 'internal',
};

function convertToHttpsError(error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  // The message of an unexpected error may describe the server, so only the log receives it.
  logger.error(error);
  return new HttpsError('internal', 'The function failed unexpectedly.', { code: 'unknown' });
}

/**
 * Defines the Cloud Function for `callable`. `handler` runs only for a signed-in caller with a valid
 * request. An `AppError` reaches the client as an `HttpsError` whose `details.code` is its code.
 */
export function createCallable<Request extends z.ZodType, Response extends z.ZodType>(
  callable: Callable<Request, Response>,
  handler: (request: z.output<Request>, caller: Caller) => Promise<z.input<Response>>,
  options: CallableOptions = {},
) {
  const timeoutSeconds = Math.max(MIN_TIMEOUT_SEC, Math.ceil((callable.timeoutMs ?? 0) / SECOND_MS));

  return onCall({ region: FUNCTIONS_REGION, timeoutSeconds, ...options }, async ({ auth, data }) => {
    try {
      if (!auth) throw new AppError('unauthenticated', `${callable.name} requires an ID token.`);
      const request = callable.requestSchema.safeParse(data);
      if (!request.success) throw new AppError('invalidInput', z.prettifyError(request.error));

      return await handler(request.data, {
        uid: auth.uid,
        isEditor: auth.token.editor === true,
        authenticatedAt: auth.token.auth_time * SECOND_MS,
      });
    } catch (error) {
      throw convertToHttpsError(error);
    }
  });
}
