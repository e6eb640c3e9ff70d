import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';

import { AppError, getErrorCode, type AppErrorCode } from '@/domain/AppError';
import {
  downloadSchema,
  getDownloadId,
  hasRoomForDownload,
  type Download,
  type DownloadSource,
} from '@/domain/downloads/download';
import { fileStore } from '@/services/files/fileStore';
import type { MediaStore } from '@/services/media/MediaStore';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';

const recordsSchema = z.object({ downloads: z.record(z.string(), downloadSchema).default({}) });

export type Transfer =
  { status: 'running'; fraction: number } | { status: 'failed'; errorCode: AppErrorCode };

interface TransferRequest {
  abortController: AbortController;
  completion: Promise<void>;
}

/** One user's downloaded PDFs. A record is written only once its file is complete. */
export class DownloadManager {
  /** Running and failed transfers by download id. */
  readonly transfers = createStore<Record<string, Transfer | undefined>>(() => ({}));
  private readonly latestRequests = new Map<string, TransferRequest>();

  private constructor(
    readonly records: StoreApi<z.infer<typeof recordsSchema>>,
    private readonly mediaStore: MediaStore,
    private readonly directory: string,
  ) {}

  static async load(uid: string, storage: ScopedStorage, mediaStore: MediaStore): Promise<DownloadManager> {
    const records = await loadPersistedStore(storage, 'downloads', recordsSchema);
    return new DownloadManager(records, mediaStore, `downloads/${uid}`);
  }

  /** Downloads `source`. Resolves with the error code if that failed, and otherwise with null. */
  async startDownload(source: DownloadSource): Promise<AppErrorCode | null> {
    const downloadId = getDownloadId(source.mediaId, source.kind);
    if (this.transfers.getState()[downloadId]?.status === 'running') return null;

    const abortController = new AbortController();
    const { signal } = abortController;
    // A canceled transfer to the same path may not have ended yet.
    const completion = Promise.allSettled([this.latestRequests.get(downloadId)?.completion]).then(() =>
      this.transferFile(downloadId, source, signal),
    );
    this.latestRequests.set(downloadId, { abortController, completion });
    this.transfers.setState({ [downloadId]: { status: 'running', fraction: 0 } });

    const errorCode = await completion.then(() => null, getErrorCode);
    if (signal.aborted) return null;
    this.transfers.setState({ [downloadId]: errorCode ? { status: 'failed', errorCode } : undefined });
    return errorCode;
  }

  cancelDownload(downloadId: string): void {
    this.latestRequests.get(downloadId)?.abortController.abort();
    this.transfers.setState({ [downloadId]: undefined });
  }

  saveLastPage(downloadId: string, lastPageNumber: number): void {
    const download = this.records.getState().downloads[downloadId];
    if (download) this.saveRecord(downloadId, { ...download, lastPageNumber });
  }

  async deleteDownload(downloadId: string): Promise<void> {
    const { [downloadId]: download, ...otherDownloads } = this.records.getState().downloads;
    if (!download) return;
    this.records.setState({ downloads: otherDownloads });
    await fileStore.deleteFile(download.localPath);
  }

  async deleteAllDownloads(): Promise<void> {
    for (const downloadId of this.latestRequests.keys()) this.cancelDownload(downloadId);
    this.records.setState({ downloads: {} });
    await fileStore.deleteDirectory(this.directory);
  }

  private async transferFile(downloadId: string, source: DownloadSource, signal: AbortSignal): Promise<void> {
    const freeBytes = await fileStore.getFreeBytes();
    if (!hasRoomForDownload(freeBytes, source.bytes)) {
      throw new AppError(
        'notEnoughStorage',
        `freeBytes ${freeBytes} is less than twice bytes ${source.bytes}.`,
      );
    }
    const localPath = `${this.directory}/${downloadId}.pdf`;
    const reportProgress = (fraction: number) => {
      if (!signal.aborted) this.transfers.setState({ [downloadId]: { status: 'running', fraction } });
    };
    await this.mediaStore.download(source.mediaKey, reportProgress, { localPath, signal });
    // A cancellation that arrives with the last byte does not stop the transfer.
    if (signal.aborted) await fileStore.deleteFile(localPath);
    else this.saveRecord(downloadId, { ...source, localPath, downloadedAt: Date.now(), lastPageNumber: 1 });
  }

  private saveRecord(downloadId: string, download: Download): void {
    this.records.setState(({ downloads }) => ({ downloads: { ...downloads, [downloadId]: download } }));
  }
}
