import { AppError } from '@/domain/AppError';

/** Opens the browser's file dialog. Resolves to null if it is dismissed. */
export function pickFile(extensions: string[]): Promise<File | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = extensions.map((extension) => `.${extension}`).join(',');
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function saveFile(fileName: string, contents: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(contents);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Resolves to null if the browser cannot read the video. */
export function readVideoDurationSec(file: File): Promise<number | null> {
  const video = document.createElement('video');
  return new Promise<number | null>((resolve) => {
    video.preload = 'metadata';
    video.addEventListener('loadedmetadata', () =>
      resolve(Number.isFinite(video.duration) ? video.duration : null),
    );
    video.addEventListener('error', () => resolve(null));
    video.src = URL.createObjectURL(file);
  }).finally(() => URL.revokeObjectURL(video.src));
}

interface PutRequest {
  url: string;
  contentType: string;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Uses XMLHttpRequest because fetch does not report the progress of an upload. */
export function putFile(file: File, { url, contentType, signal, onProgress }: PutRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.upload.addEventListener('progress', (event) => onProgress(event.loaded / file.size));
    request.addEventListener('loadend', () => {
      if (request.status >= 200 && request.status < 300) resolve();
      else reject(new AppError('unknown', `Uploading "${file.name}" ended with status ${request.status}.`));
    });
    signal.addEventListener('abort', () => request.abort());
    request.open('PUT', url);
    request.setRequestHeader('Content-Type', contentType);
    request.send(file);
  });
}
