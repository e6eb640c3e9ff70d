import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { breakpoints, sizes } from '@/constants/layout';

import { HasSidebarContext } from './SidebarContext';
import { useTextScale } from './useTextScale';

const MIN_ROW_LAYOUT_WIDTH = 340;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const textScale = useTextScale();
  const sidebarWidth = useContext(HasSidebarContext) ? sizes.sidebar : 0;
  return {
    /** What the sidebar leaves of the window's width. */
    width: width - sidebarWidth,
    height,
    /** Little room for the text: a small phone, large text, or both. Rows should stack. */
    isNarrow: width / (fontScale * textScale) < MIN_ROW_LAYOUT_WIDTH,
    isMedium: width >= breakpoints.medium,
    /** The tabs are a sidebar, and study screens use two panes. */
    isWide: width >= breakpoints.wide,
  };
}
