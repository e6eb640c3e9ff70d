import { useQuery } from '@tanstack/react-query';

import { getQueryError, type Resource } from '@/hooks/data/Resource';
import { useSubscriptionService } from '@/hooks/useSubscriptionService';
import type { PlanPrices } from '@/services/subscription/SubscriptionService';

export function usePrices(): Resource<PlanPrices> {
  const subscriptionService = useSubscriptionService();
  const result = useQuery({ queryKey: ['planPrices'], queryFn: () => subscriptionService.getPrices() });
  return { data: result.data, error: getQueryError(result), refetch: result.refetch };
}
