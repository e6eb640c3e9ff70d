import { z } from 'zod';

export const appErrorCodeSchema = z.enum([
  'offline',
  'timeout',
  'unauthenticated',
  'accessDenied',
  'notFound',
  'invalidInput',
  'conflict',
  'rateLimited',
  'quotaExceeded',
  'canceled',
  'invalidCredentials',
  'emailInUse',
  'weakPassword',
  'storeUnavailable',
  'purchaseRefused',
  'notEnoughStorage',
  'unknown',
]);

export type AppErrorCode = z.infer<typeof appErrorCodeSchema>;

/** The one error type that services and functions reject with. The UI maps `code` to text. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Returns true if the request did not reach the server, so that the same request may succeed later. */
export function isConnectionError(error: unknown): boolean {
  return getErrorCode(error) === 'offline' || getErrorCode(error) === 'timeout';
}
