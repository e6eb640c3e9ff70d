export interface FileDownload {
  url: string;
  localPath: string;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** Files on the device. Paths are relative, because iOS moves the document directory on each update. */
export interface FileStore {
  getFreeBytes(): Promise<number>;
  /** Rejects with `canceled`, `offline` or `notEnoughStorage`, and then leaves no file at `localPath`. */
  downloadFile(download: FileDownload): Promise<void>;
  /** Returns a URI that a viewer can open, or null if the file does not exist. */
  getFileUri(localPath: string): Promise<string | null>;
  shareFile(localPath: string, fileName: string): Promise<void>;
  deleteFile(localPath: string): Promise<void>;
  deleteDirectory(localPath: string): Promise<void>;
}
