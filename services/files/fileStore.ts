import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { AppError } from '@/domain/AppError';

import type { FileStore } from './FileStore.types';

function getFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const fileStore: FileStore = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  async downloadFile({ url, localPath, signal, onProgress }) {
    const destination = getFile(localPath);
    // Android streams into the target, so a kill would leave half a file there. The system purges the cache.
    const partialFile = new File(Paths.cache, `${destination.name}.partial`);
    try {
      await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
    } catch (error) {
      deleteIfPresent(partialFile);
      throw new AppError(signal.aborted ? 'canceled' : 'offline', `Downloading ${localPath} failed.`, {
        cause: error,
      });
    }
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await partialFile.move(destination, { overwrite: true });
  },

  async getFileUri(localPath) {
    const file = getFile(localPath);
    return file.exists ? file.uri : null;
  },

  async shareFile(localPath, fileName) {
    // The receiving app shows the file's name, so it gets a copy with a readable one.
    const namedCopy = new File(Paths.cache, fileName);
    await getFile(localPath).copy(namedCopy, { overwrite: true });
    await Sharing.shareAsync(namedCopy.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  deleteFile: async (localPath) => deleteIfPresent(getFile(localPath)),
  deleteDirectory: async (localPath) => deleteIfPresent(new Directory(Paths.document, localPath)),
};
