import { useMutation } from '@tanstack/react-query';

import { useDialog, useToast } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { SECOND_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/services/logError';
import { withTimeout } from '@/services/withTimeout';

const FLUSH_TIMEOUT_MS = 4 * SECOND_MS;

/** Signs out after a confirmation, which warns about writes that could not be sent. */
export function useSignOut() {
  const { sessionManager } = useRuntime();
  const { writeQueue, records, deviceId } = useSession();
  const strings = useDictionary(settingsDictionary);
  const { confirm } = useDialog();
  const { showError } = useToast();

  async function flushWrites(): Promise<void> {
    await withTimeout(writeQueue.flush(), FLUSH_TIMEOUT_MS).catch((error) =>
      logError('Syncing before sign-out', error),
    );
  }

  function confirmSignOut(): Promise<boolean> {
    const writeCount = writeQueue.store.getState().writes.length;
    if (writeCount === 0) {
      return confirm({
        title: strings.signOutTitle,
        message: strings.signOutMessage,
        confirmLabel: strings.signOut,
      });
    }
    return confirm({
      title: strings.unsyncedTitle,
      message: strings.unsyncedMessage(writeCount),
      confirmLabel: strings.signOutAnyway,
      isDestructive: true,
    });
  }

  const { mutate: signOut, isPending: isSigningOut } = useMutation({
    async mutationFn() {
      await flushWrites();
      if (!(await confirmSignOut())) return;
      records.deleteRecord('pushTokens', deviceId);
      await flushWrites();
      await sessionManager.signOut();
    },
    onError: (error) => showError(error),
  });
  return { signOut, isSigningOut };
}
