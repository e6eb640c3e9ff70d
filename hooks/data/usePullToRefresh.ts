import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { logError } from '@/services/logError';
import { withTimeout } from '@/services/withTimeout';

/** Returns a list's `refreshing` and `onRefresh` props. A pull refetches every mounted database query. */
export function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh() {
    setRefreshing(true);
    // Queries retry for as long as the server is unreachable, and the spinner must not.
    withTimeout(queryClient.invalidateQueries({ queryKey: ['database'] }))
      .catch((error) => logError('Refreshing', error))
      .finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
