import { z } from 'zod';

import { AppError, appErrorCodeSchema, type AppErrorCode } from '@/domain/AppError';
import { withTimeout } from '@/services/withTimeout';

const APP_ERROR_CODES: Record<string, AppErrorCode> = {
  'auth/network-request-failed': 'offline',
  'auth/timeout': 'timeout',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-mismatch': 'invalidCredentials',
  'auth/user-disabled': 'accessDenied',
  'auth/user-token-expired': 'unauthenticated',
  'auth/email-already-in-use': 'emailInUse',
  'auth/account-exists-with-different-credential': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/popup-closed-by-user': 'canceled',
  'auth/cancelled-popup-request': 'canceled',
  // Sign in with Apple.
  ERR_REQUEST_CANCELED: 'canceled',
  // Firestore.
  unavailable: 'offline',
  'deadline-exceeded': 'timeout',
  'permission-denied': 'accessDenied',
  unauthenticated: 'unauthenticated',
  'invalid-argument': 'invalidInput',
  // Callable functions. Our handlers send their code in `details`, and the SDK reports a failed fetch
  // as "internal" without details.
  'functions/internal': 'offline',
  'functions/unavailable': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
};

const sdkErrorSchema = z.object({
  code: z.string(),
  details: z.object({ code: appErrorCodeSchema }).optional().catch(undefined),
});

export function convertToAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const sdkError = sdkErrorSchema.safeParse(error).data;
  const code = sdkError?.details?.code ?? APP_ERROR_CODES[sdkError?.code ?? ''] ?? 'unknown';
  return new AppError(code, error instanceof Error ? error.message : String(error), { cause: error });
}

export function rethrowAsAppError(error: unknown): never {
  throw convertToAppError(error);
}

/** Awaits an SDK request with a timeout, since offline Firestore promises never settle. */
export function sendRequest<T>(request: Promise<T>, timeoutMs?: number): Promise<T> {
  return withTimeout(request, timeoutMs).catch(rethrowAsAppError);
}
