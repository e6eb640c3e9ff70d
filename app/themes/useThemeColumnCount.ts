import { useColumnCount } from '@/hooks/useColumnCount';

const MIN_TILE_WIDTH = 236;

/** Returns the number of videos a row: tiles in several columns, or one wide card. */
export function useThemeColumnCount(): number {
  return useColumnCount(MIN_TILE_WIDTH);
}
