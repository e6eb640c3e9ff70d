import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ColumnWidth, columnWidths, spacing } from '@/constants/layout';
import { HasSidebarContext } from '@/hooks/SidebarContext';
import { useLayout } from '@/hooks/useLayout';

/** Returns the centered column and the padding that keeps a screen clear of the system bars. */
export function useScreenLayout(width: ColumnWidth = 'regular') {
  const insets = useSafeAreaInsets();
  const { isMedium, isWide } = useLayout();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isAboveTabBar = isInTabs && !isWide;
  const hasSidebar = useContext(HasSidebarContext);

  const columnStyle: ViewStyle = {
    width: '100%',
    maxWidth: columnWidths[width],
    alignSelf: 'center',
    paddingHorizontal: isMedium ? spacing.xl : spacing.lg,
  };
  const safeAreaStyle: ViewStyle = {
    paddingTop: insets.top + (isWide ? spacing.lg : spacing.xs),
    paddingLeft: hasSidebar ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return { columnStyle, safeAreaStyle, isInTabs, bottomInset: isAboveTabBar ? 0 : insets.bottom };
}
