export const MIN_ZOOM = 1;
export const MAX_ZOOM = 3;

export interface PdfPagesProps {
  uri: string;
  initialPageNumber: number;
  /** 1 fits the page to the width. */
  zoom: number;
  onPageChange(pageNumber: number, pageCount: number): void;
  onError(error: unknown): void;
}
