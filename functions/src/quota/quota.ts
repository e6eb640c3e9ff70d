import { FieldValue, type Firestore, type Transaction } from 'firebase-admin/firestore';

import { AppError } from '@/domain/AppError';
import { DAILY_AI_LIMITS, type Subscription } from '@/domain/subscription/subscription';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { aiUsageSchema, getAiUsagePath, getRemainingRequestCount } from '@/domain/tutor/aiUsage';

import { parseDocument } from '../core/documents';
import type { FunctionDependencies } from '../core/FunctionDependencies';

/**
 * Takes one of today's units, or rejects with `quotaExceeded`. It reads and then writes, so call it after
 * the transaction's other reads. Returns the date to pass to `refundQuotaUnit`.
 */
export async function reserveQuotaUnit(
  transaction: Transaction,
  { firestore, getNow }: Pick<FunctionDependencies, 'firestore' | 'getNow'>,
  { userId, plan }: Subscription,
): Promise<string> {
  const quotaDate = getTaipeiDate(getNow());
  const reference = firestore.doc(getAiUsagePath(userId, quotaDate));
  const usage = parseDocument(await transaction.get(reference), aiUsageSchema);
  if (getRemainingRequestCount(plan, usage) === 0) {
    throw new AppError(
      'quotaExceeded',
      `User ${userId} has used all ${DAILY_AI_LIMITS[plan]} units of ${quotaDate}.`,
    );
  }
  transaction.set(reference, { count: (usage?.count ?? 0) + 1 });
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
