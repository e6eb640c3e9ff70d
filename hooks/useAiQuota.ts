import { getTaipeiDate } from '@/domain/time/taipeiTime';
import { aiUsageSchema, getAiUsagePath, getRemainingRequestCount } from '@/domain/tutor/aiUsage';

import { useDocument } from './data/useDocument';
import { useAccess } from './useAccess';
import { useNow } from './useNow';
import { useSession } from './useSession';

/** Returns the AI requests left today, live. It is undefined while loading and without access. */
export function useAiQuota(): { remainingCount: number | undefined; isExhausted: boolean } {
  const { user } = useSession();
  const { subscription, hasAccess } = useAccess();
  const path = getAiUsagePath(user.uid, getTaipeiDate(useNow()));
  const usage = useDocument(hasAccess ? path : null, aiUsageSchema, { isLive: true }).data;
  const remainingCount =
    hasAccess && subscription && usage !== undefined
      ? getRemainingRequestCount(subscription.plan, usage)
      : undefined;
  return { remainingCount, isExhausted: remainingCount === 0 };
}
