import { createContext, use } from 'react';

import type { SubscriptionService } from '@/services/subscription/SubscriptionService';

export const SubscriptionServiceContext = createContext<SubscriptionService | null>(null);

export function useSubscriptionService(): SubscriptionService {
  const subscriptionService = use(SubscriptionServiceContext);
  if (!subscriptionService) throw new Error('useSubscriptionService must be called inside App.');
  return subscriptionService;
}
