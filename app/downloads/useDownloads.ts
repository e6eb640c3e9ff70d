import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useDialog, useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { downloadsDictionary } from '@/constants/i18n/downloads';
import { useDictionary } from '@/hooks/useDictionary';
import { useSession } from '@/hooks/useSession';

import { formatFileSize } from './formatFileSize';

/** Returns the downloads, newest first, and deletes them after a confirmation. */
export function useDownloads() {
  const { downloads: manager } = useSession();
  const strings = useDictionary(downloadsDictionary);
  const common = useDictionary(commonDictionary);
  const { confirm } = useDialog();
  const { showError } = useToast();
  const downloadsById = useStore(manager.records, (state) => state.downloads);
  const downloads = Object.values(downloadsById).sort(
    (left, right) => right.downloadedAt - left.downloadedAt,
  );
  const totalBytes = downloads.reduce((sum, download) => sum + download.bytes, 0);

  const { mutate: confirmDeletion } = useMutation({
    async mutationFn({ title, deleteFiles }: { title: string; deleteFiles: () => Promise<void> }) {
      const options = {
        title,
        message: strings.deleteMessage,
        confirmLabel: common.delete,
        isDestructive: true,
      };
      if (await confirm(options)) await deleteFiles();
    },
    onError: (error) => showError(error),
  });

  return {
    downloads,
    summary:
      downloads.length === 0
        ? strings.emptySummary
        : strings.summary(downloads.length, formatFileSize(totalBytes)),
    deleteDownload: (downloadId: string) =>
      confirmDeletion({
        title: strings.deleteOneTitle,
        deleteFiles: () => manager.deleteDownload(downloadId),
      }),
    deleteAllDownloads: () =>
      confirmDeletion({ title: strings.deleteAllTitle, deleteFiles: () => manager.deleteAllDownloads() }),
  };
}
