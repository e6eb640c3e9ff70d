import { z } from 'zod';

import { defineCallable } from '@/domain/Callable';

/** Sets how many AI requests the caller has made today. */
export const setAiUsageCallable = defineCallable({
  name: 'setAiUsage',
  requestSchema: z.object({ count: z.number().int().nonnegative() }),
  responseSchema: z.object({}),
});

/** Makes the caller a user who has never subscribed or taken the trial. */
export const resetSubscriptionCallable = defineCallable({
  name: 'resetSubscription',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
});
