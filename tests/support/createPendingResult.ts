import { AppError } from '@/domain/AppError';

const rejecters: ((error: Error) => void)[] = [];

// TanStack Query polls a pending mutation until it settles, which would keep the test process alive.
afterAll(() => rejecters.forEach((reject) => reject(new AppError('canceled', 'The tests have ended.'))));

/** Returns a promise that stays pending during the tests of the file, as the result of a slow service. */
export function createPendingResult(): Promise<never> {
  return new Promise((_resolve, reject) => rejecters.push(reject));
}
