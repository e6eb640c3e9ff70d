import type { UseQueryResult } from '@tanstack/react-query';

import { AppError } from '@/domain/AppError';

/** Server data as a screen sees it. With neither `data` nor `error`, it is loading. */
export interface Resource<T> {
  data: T | undefined;
  /** Why the last request failed. Cached `data` stays available beside it. */
  error: Error | null;
  refetch(): Promise<unknown>;
}

const OFFLINE_ERROR = new AppError('offline', 'The request waits for a network connection.');

/** Returns the query's error, including the connection errors that it is still retrying. */
export function getQueryError(
  result: Pick<UseQueryResult, 'isPaused' | 'error' | 'failureReason'>,
): Error | null {
  return result.isPaused ? OFFLINE_ERROR : (result.failureReason ?? result.error);
}
