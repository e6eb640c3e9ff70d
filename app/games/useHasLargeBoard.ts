import { useIsPhoneLandscape } from '@/hooks/useIsPhoneLandscape';
import { useLayout } from '@/hooks/useLayout';

/** Returns true on a tablet or a computer, where tiles and letters are drawn larger. */
export function useHasLargeBoard(): boolean {
  const isPhoneLandscape = useIsPhoneLandscape();
  return useLayout().isMedium && !isPhoneLandscape;
}
