import { breakpoints } from '@/constants/layout';
import { useLayout } from '@/hooks/useLayout';

/** Wider than any upright phone, whose browser window can be shorter than it is wide while the keyboard is open. */
const MIN_LANDSCAPE_WIDTH = 560;
const MIN_PORTRAIT_PANEL_WIDTH = 740;
const MIN_LARGE_HEIGHT = 560;

export function useQuestionLayout() {
  const { width, height } = useLayout();
  const isLandscape = width > height && width >= MIN_LANDSCAPE_WIDTH;
  const isTall = height >= MIN_LARGE_HEIGHT;
  return {
    /** The passage lies beside the question instead of above it. */
    isLandscape,
    /** A phone on its side. The actions move into the header, to leave the height to the question. */
    isShort: isLandscape && !isTall,
    /** A tablet or a computer, where the text is larger. */
    isLarge: isTall && width >= breakpoints.medium,
    /** The grid of question numbers stays beside the question. */
    hasSidePanel: isTall && width >= (isLandscape ? breakpoints.extraWide : MIN_PORTRAIT_PANEL_WIDTH),
  };
}
