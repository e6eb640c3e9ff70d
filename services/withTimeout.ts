import { AppError } from '@/domain/AppError';
import { SECOND_MS } from '@/domain/time/duration';

export const DEFAULT_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with `timeout` if `promise` has not settled after `timeoutMs`. */
export function withTimeout<T>(promise: Promise<T>, timeoutMs = DEFAULT_TIMEOUT_MS): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError('timeout', `No response within ${timeoutMs} ms.`)),
      timeoutMs,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
