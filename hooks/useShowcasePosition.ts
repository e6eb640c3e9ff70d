import { useHasTwoColumns } from './useColumnCount';
import { useLayout } from './useLayout';

/** The height in which the covers and the benefits both fit. */
const MIN_HEIGHT_BESIDE_FORM = 560;
/** The height of a tablet held upright, where the covers fit above a form and its keyboard. */
const MIN_HEIGHT_ABOVE_FORM = 1000;

/** Returns where the window has room for the magazine covers: beside a form, above it, or nowhere. */
export function useShowcasePosition(): 'beside' | 'above' | null {
  const { height, isMedium } = useLayout();
  if (useHasTwoColumns() && height >= MIN_HEIGHT_BESIDE_FORM) return 'beside';
  return isMedium && height >= MIN_HEIGHT_ABOVE_FORM ? 'above' : null;
}
