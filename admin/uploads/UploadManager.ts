import { createContext, use } from 'react';
import { createStore } from 'zustand';

import type { OwnerCollection } from '@/domain/content/storageKey';
import type { FieldPath } from '@/domain/publishing/contentProblem';
import { createContentUploadCallable } from '@/domain/publishing/publishingCallables';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { logError } from '@/services/logError';

import { putFile } from './browserFiles';

interface Upload {
  fileName: string;
  status: 'uploading' | 'uploaded' | 'failed';
  fraction: number;
}

/** Uploads the files of one item, and keeps each upload's state under its storage key. */
export class UploadManager {
  readonly store = createStore<Record<string, Upload>>(() => ({}));
  private readonly abortControllers = new Map<string, AbortController>();

  constructor(
    private readonly functions: FunctionsClient,
    private readonly owner: { ownerCollection: OwnerCollection; contentId: string },
  ) {}

  /** Resolves to the file's storage key as soon as the upload has started. */
  async startUpload(fieldPath: FieldPath, file: File): Promise<string> {
    const request = { ...this.owner, fieldPath, fileName: file.name, byteCount: file.size };
    const { key, url, contentType } = await this.functions.call(createContentUploadCallable, request);
    const abortController = new AbortController();
    const { signal } = abortController;
    const setStatus = (status: Upload['status'], fraction: number) =>
      this.store.setState({ [key]: { fileName: file.name, status, fraction } });

    this.abortControllers.set(key, abortController);
    setStatus('uploading', 0);
    putFile(file, {
      url,
      contentType,
      signal,
      onProgress: (fraction) => setStatus('uploading', fraction),
    }).then(
      () => setStatus('uploaded', 1),
      (error) => {
        if (!signal.aborted) logError(`Uploading "${key}"`, error);
        setStatus('failed', 0);
      },
    );
    return key;
  }

  cancelUpload(key: string): void {
    this.abortControllers.get(key)?.abort();
  }
}

export function isAnyUploading(uploads: Record<string, Upload>): boolean {
  return Object.values(uploads).some((upload) => upload.status === 'uploading');
}

export const UploadManagerContext = createContext<UploadManager | null>(null);

export function useUploadManager(): UploadManager {
  const uploadManager = use(UploadManagerContext);
  if (!uploadManager) throw new Error('useUploadManager must be called inside ContentEditor.');
  return uploadManager;
}
