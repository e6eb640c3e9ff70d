export interface DownloadRequest {
  /** Where to save the file, relative to the app's document directory. */
  localPath: string;
  signal: AbortSignal;
}

export interface MediaStore {
  /** Returns a short-lived URL. Rejects with `accessDenied` when the user may not read `key`. */
  getUrl(key: string): Promise<string>;
  /** Saves the file on the device, reporting progress from 0 to 1. A failure leaves no file behind. */
  download(key: string, onProgress: (fraction: number) => void, request: DownloadRequest): Promise<void>;
}
