import { useMutation } from '@tanstack/react-query';

import { SECOND_MS } from '@/domain/time/duration';
import { withTimeout } from '@/services/withTimeout';

const MAX_SPINNER_DURATION_MS = 5 * SECOND_MS;

/** Drives a refresh control. The spinner is bounded, since a query retries for as long as it is offline. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const refresh = useMutation({ mutationFn: () => withTimeout(refetch(), MAX_SPINNER_DURATION_MS) });
  return { isRefreshing: refresh.isPending, onRefresh: () => refresh.mutate() };
}
