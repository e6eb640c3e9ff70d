import { useLayout } from './useLayout';

const MAX_PHONE_LANDSCAPE_HEIGHT = 500;

export function useIsPhoneLandscape(): boolean {
  const { width, height } = useLayout();
  return width > height && height < MAX_PHONE_LANDSCAPE_HEIGHT;
}
