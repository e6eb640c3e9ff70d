import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProfilePath } from '@/domain/sync/recordPaths';
import { deleteAccountCallable } from '@/domain/user/deletionCallables';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { getDocumentKey } from '@/services/cache/databaseQueries';
import { logError } from '@/services/logError';

/** Keeps the cached profile current, and signs out when the account has been deleted on any device. */
export function useProfileListener(): void {
  const { services, sessionManager } = useRuntime();
  const { user } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const path = getProfilePath(user.uid);
    const queryKey = getDocumentKey(path);
    return services.database.watchDocument(path, {
      onChange(profile) {
        if (profile) {
          queryClient.setQueryData(queryKey, profile);
          return;
        }
        // The device that is deleting the account stays signed in until it knows that no retry is needed.
        if (queryClient.isMutating({ mutationKey: [deleteAccountCallable.name] })) return;
        sessionManager.signOut({ isAccountDeleted: true }).catch((error) => logError('Signing out', error));
      },
      onError: (error) => logError(`Watching ${path}`, error),
    });
  }, [queryClient, services.database, sessionManager, user.uid]);
}
