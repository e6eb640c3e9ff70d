import { breakpoints } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';

/** Returns the width of the cover beside an issue's title. */
export function useCoverWidth(): number {
  const { height, isNarrow, isMedium } = useLayout();
  const isPhoneOnItsSide = isMedium && height < breakpoints.medium;
  if (isMedium) return isPhoneOnItsSide ? 168 : 200;
  return isNarrow ? 92 : 120;
}
