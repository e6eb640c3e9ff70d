import { hasAccess, type Subscription } from './subscription';

export type AccessState = 'granted' | 'denied' | 'unknown';

/**
 * Decides access from the cached `subscription`, which is undefined before its first load. A lapsed
 * subscription that renews by itself is `unknown` until `isCurrent`, so that a learner who starts the app
 * offline after a renewal sees no paywall.
 */
export function getAccessState(
  subscription: Subscription | null | undefined,
  isCurrent: boolean,
  now: number,
): AccessState {
  if (subscription === undefined) return 'unknown';
  if (hasAccess(subscription, now)) return 'granted';
  const isRenewing = subscription?.status === 'active' || subscription?.status === 'trialing';
  return isRenewing && !isCurrent ? 'unknown' : 'denied';
}
