import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState } from 'react';

import { loadPdfLibrary } from '@/services/files/loadPdfLibrary.web';

interface PdfDocument {
  pdf: PDFDocumentProxy;
  /** The first page's width divided by its height. */
  aspectRatio: number;
}

export function usePdfDocument(uri: string, onError: (error: unknown) => void): PdfDocument | null {
  const [pdfDocument, setPdfDocument] = useState<PdfDocument | null>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let loadingTask: PDFDocumentLoadingTask | undefined;
    let isCanceled = false;
    async function loadDocument() {
      const [library, data] = await Promise.all([
        loadPdfLibrary(),
        fetch(uri).then((file) => file.arrayBuffer()),
      ]);
      if (isCanceled) return;
      loadingTask = library.getDocument({ data, isEvalSupported: false });
      const pdf = await loadingTask.promise;
      const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
      setPdfDocument({ pdf, aspectRatio: width / height });
    }
    loadDocument().catch((error) => {
      if (!isCanceled) reportError(error);
    });
    return () => {
      isCanceled = true;
      void loadingTask?.destroy();
    };
  }, [uri]);

  return pdfDocument;
}
