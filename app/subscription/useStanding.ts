import { getStanding, type Standing } from '@/domain/subscription/getStanding';
import type { Resource } from '@/hooks/data/Resource';
import { useAccess } from '@/hooks/useAccess';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';

/** `data` is undefined while access is unknown, so that a subscriber never sees a false paywall. */
export function useStanding(): Resource<Standing> {
  const { state, subscription = null, error, refetch } = useAccess();
  const { trialUsed } = useProfile();
  const { clock } = useSession();
  // useNow keeps the day count current, but lags the clock that decided `state` by up to a minute.
  const now = Math.max(useNow(), clock.getTime());
  return {
    data: state === 'unknown' ? undefined : getStanding(subscription, trialUsed, now),
    error,
    refetch,
  };
}
