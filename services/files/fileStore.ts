import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

import { AppError, type AppErrorCode } from '@/domain/AppError';

import type { FileStore } from './FileStore.types';

const FULL_DISK_FREE_BYTES = 1_000_000;

function getFile(localPath: string): File {
  return new File(Paths.document, localPath);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Returns a temporary file for `localPath`. It is deleted with that file, or when the system purges the cache. */
function prepareTemporaryFile(localPath: string, fileName: string): File {
  const directory = new Directory(Paths.cache, localPath);
  directory.create({ intermediates: true, idempotent: true });
  return new File(directory, fileName);
}

function deleteTemporaryFiles(localPath: string): void {
  deleteIfPresent(new Directory(Paths.cache, localPath));
}

/**
 * iOS backs up the document directory and purges the cache directory, so files that can be downloaded again stay in
 * the first and are marked. expo-file-system cannot set the mark. Android backup is off for the whole app.
 */
async function excludeFromBackup(directory: Directory): Promise<void> {
  if (Platform.OS !== 'ios') return;
  // The library puts the scheme back and parses the result as a URL, so the path stays percent-encoded.
  await ReactNativeBlobUtil.ios.excludeFromBackupKey(directory.uri.replace('file://', ''));
}

/** The native errors have no codes. Both platforms word an HTTP error as "response has status". */
function getDownloadErrorCode(error: unknown): AppErrorCode {
  if (Paths.availableDiskSpace < FULL_DISK_FREE_BYTES) return 'notEnoughStorage';
  return String(error).includes('response has status') ? 'unknown' : 'offline';
}

export const fileStore: FileStore = {
  getFreeBytes: async () => Paths.availableDiskSpace,

  async downloadFile({ url, localPath, signal, onProgress }) {
    const destination = getFile(localPath);
    // Android streams into the target, so a kill would leave half a file there.
    const partialFile = prepareTemporaryFile(localPath, 'download.partial');
    try {
      await File.downloadFileAsync(url, partialFile, {
        idempotent: true,
        signal,
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
      });
    } catch (error) {
      // Read before the deletion, which frees space again.
      const failureCode = getDownloadErrorCode(error);
      deleteIfPresent(partialFile);
      throw new AppError(signal.aborted ? 'canceled' : failureCode, `Downloading ${localPath} failed.`, {
        cause: error,
      });
    }
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await excludeFromBackup(destination.parentDirectory);
    await partialFile.move(destination, { overwrite: true });
  },

  async getFileUri(localPath) {
    const file = getFile(localPath);
    return file.exists ? file.uri : null;
  },

  async shareFile(localPath, fileName) {
    // The receiving app shows the file's name, so it gets a copy with a readable one.
    const namedCopy = prepareTemporaryFile(localPath, fileName);
    await getFile(localPath).copy(namedCopy, { overwrite: true });
    await Sharing.shareAsync(namedCopy.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteFile(localPath) {
    deleteIfPresent(getFile(localPath));
    deleteTemporaryFiles(localPath);
  },

  async deleteDirectory(localPath) {
    deleteIfPresent(new Directory(Paths.document, localPath));
    deleteTemporaryFiles(localPath);
  },
};
