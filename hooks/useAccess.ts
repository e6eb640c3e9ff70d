import { useEffect, useReducer } from 'react';
import { useStore } from 'zustand';

import { getAccessState, type AccessState } from '@/domain/subscription/getAccessState';
import {
  getSubscriptionPath,
  subscriptionSchema,
  type Subscription,
} from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';

import { useDocument } from './data/useDocument';
import { useIsForeground } from './useIsForeground';
import { useSession } from './useSession';

export interface Access {
  /** Show a lock only for `denied`. While `unknown`, show the loading state, or the state of `error`. */
  state: AccessState;
  hasAccess: boolean;
  /** Null for a user who never subscribed, and undefined before the first load. */
  subscription: Subscription | null | undefined;
  error: Error | null;
  refetch(): Promise<unknown>;
}

/** Renders again when the server clock reaches `timestamp`, and on return to the foreground. */
function useRenderAt(timestamp: number | undefined): void {
  const { clock } = useSession();
  const isForeground = useIsForeground();
  const [renderCount, requestRender] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const delayMs = (timestamp ?? 0) - clock.getTime();
    if (delayMs < 0) return;
    // setTimeout overflows above 24.8 days.
    const timer = setTimeout(requestRender, Math.min(delayMs, DAY_MS));
    return () => clearTimeout(timer);
  }, [clock, timestamp, renderCount, isForeground]);
}

/** Returns the user's access to paid features. It follows the server, and ends on time with the app open. */
export function useAccess(): Access {
  const { user, clock, subscriptionListener } = useSession();
  const {
    data: subscription,
    error,
    refetch,
  } = useDocument(getSubscriptionPath(user.uid), subscriptionSchema);
  const isCurrent = useStore(subscriptionListener, (listener) => listener.isConnected);
  useRenderAt(subscription?.accessEndsAt);

  const state = getAccessState(subscription, isCurrent, clock.getTime());
  return { state, hasAccess: state === 'granted', subscription, error, refetch };
}
