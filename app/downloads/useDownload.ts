import { useStore } from 'zustand';

import { useToast } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import type { DownloadSource } from '@/domain/downloads/download';
import { useDictionary } from '@/hooks/useDictionary';
import { useSession } from '@/hooks/useSession';

/** Returns one download's record and transfer. A transfer goes on when the user leaves the screen. */
export function useDownload(downloadId: string) {
  const { downloads } = useSession();
  const { errors } = useDictionary(commonDictionary);
  const { showToast } = useToast();

  async function startDownload(source: DownloadSource): Promise<void> {
    const errorCode = await downloads.startDownload(source);
    if (errorCode) showToast(errors[errorCode], { tone: 'error' });
  }

  return {
    download: useStore(downloads.records, (state) => state.downloads[downloadId]),
    transfer: useStore(downloads.transfers, (transfers) => transfers[downloadId]),
    startDownload,
    cancelDownload: () => downloads.cancelDownload(downloadId),
  };
}
