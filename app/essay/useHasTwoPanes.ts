import { useHasTwoColumns } from '@/hooks/useColumnCount';
import { useLayout } from '@/hooks/useLayout';

/** Also true for a phone on its side, which has no height for the essay between a card and a footer. */
export function useHasTwoPanes(): boolean {
  const { width, height, isMedium } = useLayout();
  return useHasTwoColumns() || (isMedium && width > height);
}
