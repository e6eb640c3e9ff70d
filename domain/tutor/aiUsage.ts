import { z } from 'zod';

import { DAILY_AI_LIMITS, type Plan } from '@/domain/subscription/subscription';
import { getRecordPath } from '@/domain/sync/recordPaths';

/** `users/{uid}/aiUsage/{taipeiDate}`. A day without requests has no document. */
export const aiUsageSchema = z.object({ count: z.int() });
export type AiUsage = z.infer<typeof aiUsageSchema>;

export function getAiUsagePath(uid: string, taipeiDate: string): string {
  return getRecordPath(uid, 'aiUsage', taipeiDate);
}

export function getRemainingRequestCount(plan: Plan, usage: AiUsage | null): number {
  return Math.max(0, DAILY_AI_LIMITS[plan] - (usage?.count ?? 0));
}
