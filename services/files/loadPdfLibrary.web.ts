import { AppError } from '@/domain/AppError';

/** Loads PDF.js, which is kept out of the main bundle. Its worker module runs on the main thread. */
export async function loadPdfLibrary() {
  try {
    const [library] = await Promise.all([
      import('pdfjs-dist/legacy/build/pdf.mjs'),
      import('pdfjs-dist/legacy/build/pdf.worker.mjs'),
    ]);
    return library;
  } catch (error) {
    throw new AppError('offline', 'Loading PDF.js failed.', { cause: error });
  }
}
