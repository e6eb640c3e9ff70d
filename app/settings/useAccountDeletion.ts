import { useMutation } from '@tanstack/react-query';

import { useDialog, useToast } from '@/components/ui';
import { settingsDictionary } from '@/constants/i18n/settings';
import { deleteAccountCallable } from '@/domain/user/deletionCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useRuntime } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

/** Confirms, re-authenticates, deletes the account on the server and then on the device. */
export function useAccountDeletion() {
  const { services, sessionManager } = useRuntime();
  const { signInMethod } = useSession().user;
  const strings = useDictionary(settingsDictionary).deletion;
  const { confirm } = useDialog();
  const { showToast } = useToast();

  const deletion = useMutation({
    mutationKey: [deleteAccountCallable.name],
    async mutationFn(password: string) {
      if (signInMethod === 'password') await services.auth.reauthenticateWithPassword(password);
      else await services.auth.reauthenticateAndRevoke(signInMethod);
      await services.functions.call(deleteAccountCallable, {});
      await sessionManager.signOut({ isAccountDeleted: true });
      showToast(strings.done);
    },
  });

  async function deleteAccount(password: string): Promise<void> {
    const { confirmTitle: title, confirmMessage: message, confirm: confirmLabel } = strings;
    if (await confirm({ title, message, confirmLabel, isDestructive: true })) deletion.mutate(password);
  }

  return { deleteAccount, isDeleting: deletion.isPending, error: deletion.error };
}
