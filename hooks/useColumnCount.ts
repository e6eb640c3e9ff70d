import { useWindowDimensions } from 'react-native';

import { columnWidths, spacing } from '@/constants/layout';

import { useLayout } from './useLayout';
import { useTextScale } from './useTextScale';

const LARGE_PHONE_WIDTH = 420;

/** Returns how many columns fit in a screen of width `full`. `minColumnWidth` grows with the text size. */
export function useColumnCount(minColumnWidth: number): number {
  const { width, isMedium } = useLayout();
  const scale = useWindowDimensions().fontScale * useTextScale();
  const contentWidth = Math.min(width, columnWidths.full) - 2 * (isMedium ? spacing.xl : spacing.lg);
  return Math.max(1, Math.floor(contentWidth / (minColumnWidth * scale)));
}

/** Returns true if two columns as wide as a large phone fit side by side. */
export function useHasTwoColumns(): boolean {
  return useColumnCount(LARGE_PHONE_WIDTH) >= 2;
}
