import { useColumnCount } from '@/hooks/useColumnCount';

const MIN_COVER_COLUMN_WIDTH = 208;

/** Returns the number of columns of a grid of covers. A phone has two at any text size. */
export function useCoverColumnCount(): number {
  return Math.max(2, useColumnCount(MIN_COVER_COLUMN_WIDTH));
}
