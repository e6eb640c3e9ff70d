import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDayStart } from '@/domain/time/taipeiTime';

import { getEffectiveStatus, type Plan, type Subscription } from './subscription';

/** The standing of a user with access. */
export interface SubscriberStanding {
  status: 'trialing' | 'active' | 'past_due' | 'canceled';
  plan: Plan;
  /** The next charge, or the end of access if no charge follows. */
  accessEndsAt: number;
  /** Calendar days in Taiwan until `accessEndsAt`: 0 on the last day. */
  remainingDayCount: number;
}

/** The standing of a user without access. */
export interface OfferStanding {
  status: 'none' | 'expired';
  isTrialAvailable: boolean;
  previousPlan: Plan | null;
  /** The grace period ended, and the store may still be retrying the charge. */
  hasFailedPayment: boolean;
}

export type Standing = SubscriberStanding | OfferStanding;

/** Returns what the Subscription screen and Home's banner say. The trial is for first-time subscribers. */
export function getStanding(subscription: Subscription | null, trialUsed: boolean, now: number): Standing {
  if (subscription === null || subscription.status === 'none') {
    return { status: 'none', isTrialAvailable: !trialUsed, previousPlan: null, hasFailedPayment: false };
  }

  const { plan, accessEndsAt } = subscription;
  const status = getEffectiveStatus(subscription, now);
  if (status === 'none' || status === 'expired') {
    const hasFailedPayment = subscription.status === 'past_due';
    return { status: 'expired', isTrialAvailable: false, previousPlan: plan, hasFailedPayment };
  }
  const remainingDayCount = (getTaipeiDayStart(accessEndsAt) - getTaipeiDayStart(now)) / DAY_MS;
  return { status, plan, accessEndsAt, remainingDayCount };
}

export function isSubscriber(standing: Standing): standing is SubscriberStanding {
  return standing.status !== 'none' && standing.status !== 'expired';
}
