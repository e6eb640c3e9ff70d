import { getTaipeiMonth } from '@/domain/time/taipeiTime';

import type { FunctionDependencies } from '../core/FunctionDependencies';
import { readPages } from '../core/readPages';
import { LEASE_MS, leaseIssues, updateAnnouncements } from './announcements';
import { ANNOUNCED_MONTH_FIELD, announceToDevices } from './announceToDevices';

/**
 * Announces this month's published issues to each device that has not had its push. Rejects if a push
 * failed, so that the scheduler runs it again for those devices.
 */
export async function announceNewIssues(dependencies: FunctionDependencies): Promise<void> {
  const { firestore, getNow } = dependencies;
  const month = getTaipeiMonth(getNow());
  const issues = await leaseIssues(firestore, month, getNow());
  if (issues.length === 0) return;

  let failedCount = 0;
  for await (const page of readPages(firestore.collectionGroup('pushTokens'))) {
    await updateAnnouncements(firestore, issues, { leaseEndsAt: getNow() + LEASE_MS });
    const devices = page.filter((device) => device.get(ANNOUNCED_MONTH_FIELD) !== month);
    if (devices.length > 0) failedCount += await announceToDevices(dependencies, issues, devices);
  }

  await updateAnnouncements(firestore, issues, { isComplete: failedCount === 0, leaseEndsAt: 0 });
  if (failedCount > 0) throw new Error(`${failedCount} pushes for month ${month} failed.`);
}
