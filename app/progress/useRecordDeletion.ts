import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useDialog, useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { progressDictionary } from '@/constants/i18n/progress';
import { getRecordCollectionPath, getRecordPath } from '@/domain/sync/recordPaths';
import { deleteRecordsCallable, type DeletableCollection } from '@/domain/user/deletionCallables';
import { useDictionary } from '@/hooks/useDictionary';
import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';
import { applyWritesToCache, resetCollection } from '@/services/cache/cacheUpdates';

import type { HistorySource } from './HistorySource';

type DeletionTarget = Pick<HistorySource<unknown>, 'collection' | 'deleteOnServer'>;

/** Deletes one record or all of a kind, each after a confirmation. */
export function useRecordDeletion() {
  const { user, records, clock, writeQueue, studyLog } = useSession();
  const { functions } = useServices();
  const queryClient = useQueryClient();
  const strings = useDictionary(progressDictionary);
  const common = useDictionary(commonDictionary);
  const { confirm } = useDialog();
  const { showToast, showError } = useToast();

  const deletion = useMutation({
    mutationFn: (deleteRecords: () => Promise<void>) => deleteRecords(),
    onSuccess: () => showToast(strings.deleted),
    onError: (error) => showError(error),
  });

  async function confirmDeletion(title: string, deleteRecords: () => Promise<void>): Promise<void> {
    const options = {
      title,
      message: strings.deleteMessage,
      confirmLabel: common.delete,
      isDestructive: true,
    };
    if (await confirm(options)) deletion.mutate(deleteRecords);
  }

  async function deleteOne({ collection, deleteOnServer }: DeletionTarget, recordId: string): Promise<void> {
    if (!deleteOnServer) return records.deleteRecord(collection, recordId);
    await deleteOnServer(functions, recordId);
    const path = getRecordPath(user.uid, collection, recordId);
    applyWritesToCache(queryClient, [{ operation: 'delete', path, deletedAt: clock.getTime() }]);
  }

  async function deleteAll(collection: DeletableCollection): Promise<void> {
    await writeQueue.flush();
    await functions.call(deleteRecordsCallable, { collection });
    if (collection === 'studyDays') studyLog.resetTotal();
    void resetCollection(queryClient, getRecordCollectionPath(user.uid, collection));
  }

  return {
    isDeleting: deletion.isPending,
    deleteRecord: (target: DeletionTarget, recordId: string) =>
      void confirmDeletion(strings.deleteRecordTitle, () => deleteOne(target, recordId)),
    deleteAllRecords: (collection: DeletableCollection, kindName: string) =>
      void confirmDeletion(strings.deleteAllTitle(kindName), () => deleteAll(collection)),
  };
}
