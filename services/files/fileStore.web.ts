import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { AppError } from '@/domain/AppError';

import type { FileDownload, FileStore } from './FileStore.types';
import { loadPdfLibrary } from './loadPdfLibrary.web';

const files = createStore('moonread-files', 'files');

async function fetchBlob({ url, signal, onProgress }: FileDownload): Promise<Blob> {
  const response = await fetch(url, { signal });
  if (!response.ok || !response.body) {
    throw new AppError('unknown', `The server answered with status ${response.status}.`);
  }
  const totalByteCount = Number(response.headers.get('Content-Length'));
  let receivedByteCount = 0;
  const progressStream = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, controller) {
      receivedByteCount += chunk.length;
      onProgress(totalByteCount > 0 ? receivedByteCount / totalByteCount : 0);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream), { headers: response.headers }).blob();
}

/** An object URL keeps its file in memory and readable until it is revoked, so each file has at most one. */
const objectUrlsByPath = new Map<string, string>();

async function getObjectUrl(localPath: string): Promise<string | null> {
  const blob = await get<Blob>(localPath, files);
  if (!blob) return null;
  const objectUrl = objectUrlsByPath.get(localPath) ?? URL.createObjectURL(blob);
  objectUrlsByPath.set(localPath, objectUrl);
  return objectUrl;
}

function revokeObjectUrl(localPath: string): void {
  const objectUrl = objectUrlsByPath.get(localPath);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlsByPath.delete(localPath);
}

async function deleteFiles(localPaths: string[]): Promise<void> {
  await delMany(localPaths, files);
  localPaths.forEach(revokeObjectUrl);
}

export const fileStore: FileStore = {
  async getFreeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  async downloadFile(download) {
    const { localPath, signal } = download;
    const blob = await fetchBlob(download).catch((error) => {
      if (error instanceof AppError) throw error;
      // `fetch` also rejects on an HTTP error that lacks CORS headers.
      const failureCode = navigator.onLine ? 'unknown' : 'offline';
      throw new AppError(signal.aborted ? 'canceled' : failureCode, `Downloading ${localPath} failed.`, {
        cause: error,
      });
    });
    // The viewer's code has to be in the browser too, or the file could not be opened offline.
    await loadPdfLibrary();
    await set(localPath, blob, files).catch((error) => {
      throw new AppError('notEnoughStorage', `Storing ${localPath} failed.`, { cause: error });
    });
    revokeObjectUrl(localPath);
    // Asks the browser not to evict the files. It may prompt the user, and the download does not wait for that.
    void navigator.storage.persist();
  },

  getFileUri: getObjectUrl,

  /** A browser shares a file by saving it, which works on every desktop and phone. */
  async shareFile(localPath, fileName) {
    const objectUrl = await getObjectUrl(localPath);
    if (!objectUrl) throw new AppError('notFound', `No file at ${localPath}.`);
    Object.assign(document.createElement('a'), { href: objectUrl, download: fileName }).click();
  },

  deleteFile: (localPath) => deleteFiles([localPath]),

  async deleteDirectory(localPath) {
    const storedPaths = await keys<string>(files);
    await deleteFiles(storedPaths.filter((storedPath) => storedPath.startsWith(`${localPath}/`)));
  },
};
