import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { DAILY_AI_LIMITS, type Subscription } from '@/domain/subscription/subscription';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { aiUsageSchema, getAiUsagePath, getRemainingRequestCount } from '@/domain/tutor/aiUsage';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';

/** The gRPC codes ALREADY_EXISTS and FAILED_PRECONDITION: another request changed the counter first. */
const LOST_RACE_CODES = [6, 9];
/** Each lost race means that another request took a unit, so the highest daily limit bounds the attempts. */
const MAX_ATTEMPT_COUNT = Math.max(...Object.values(DAILY_AI_LIMITS)) + 1;

/** Runs a transaction that calls `reserveQuotaUnit`, again whenever another request took a unit first. */
export async function runQuotaTransaction<T>(
  firestore: Firestore,
  update: (transaction: Transaction) => Promise<T>,
): Promise<T> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await firestore.runTransaction(update);
    } catch (error) {
      const hasLostRace = LOST_RACE_CODES.includes((error as { code: number }).code);
      if (!hasLostRace || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}

/**
 * Takes one of today's units, or rejects with `quotaExceeded`. Call it in `runQuotaTransaction`, after the
 * other reads. Returns the date to pass to `refundQuotaUnit`.
 *
 * The counter is read without a lock and written with a precondition: concurrent requests that each held a
 * read lock would block one another's commits until they timed out.
 */
export async function reserveQuotaUnit(
  transaction: Transaction,
  { firestore, getNow }: Pick<FunctionDependencies, 'firestore' | 'getNow'>,
  { userId, plan }: Subscription,
): Promise<string> {
  const quotaDate = getTaipeiDate(getNow());
  const reference = firestore.doc(getAiUsagePath(userId, quotaDate));
  const snapshot = await reference.get();
  const usage = parseDocument(snapshot, aiUsageSchema);
  if (getRemainingRequestCount(plan, usage) === 0) {
    throw new AppError(
      'quotaExceeded',
      `User ${userId} has used all ${DAILY_AI_LIMITS[plan]} units of ${quotaDate}.`,
    );
  }
  if (usage)
    transaction.update(reference, { count: usage.count + 1 }, { lastUpdateTime: snapshot.updateTime });
  else transaction.create(reference, { count: 1 });
  return quotaDate;
}

/** Returns a unit to the day that it was taken from, which may have ended since. */
export function refundQuotaUnit(
  transaction: Transaction,
  firestore: Firestore,
  uid: string,
  quotaDate: string,
): void {
  transaction.update(firestore.doc(getAiUsagePath(uid, quotaDate)), { count: FieldValue.increment(-1) });
}
