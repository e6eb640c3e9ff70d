import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef } from 'react';

import { themes } from '@/constants/theme';

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  pageNumber: number;
  width: number;
  height: number;
  onError(error: unknown): void;
}

export function PdfPage({ pdf, pageNumber, width, height, onError }: PdfPageProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let renderTask: RenderTask | undefined;
    let isCanceled = false;
    async function renderPage() {
      const page = await pdf.getPage(pageNumber);
      const canvasContext = canvasRef.current?.getContext('2d');
      if (isCanceled || !canvasContext) return;
      const scale = (width * window.devicePixelRatio) / page.getViewport({ scale: 1 }).width;
      const viewport = page.getViewport({ scale });
      Object.assign(canvasContext.canvas, { width: viewport.width, height: viewport.height });
      renderTask = page.render({ canvasContext, viewport });
      await renderTask.promise;
      // Screen readers read the content of a canvas element, which is not drawn.
      const { items } = await page.getTextContent();
      canvasContext.canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
    }
    renderPage().catch((error) => {
      if (!isCanceled) reportError(error);
    });
    return () => {
      isCanceled = true;
      renderTask?.cancel();
    };
  }, [pdf, pageNumber, width]);

  return (
    <canvas
      ref={canvasRef}
      style={{ width, height, objectFit: 'contain', background: themes.light.colors.card }}
    />
  );
}
