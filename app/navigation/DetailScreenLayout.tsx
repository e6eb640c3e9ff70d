import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { breakpoints } from '@/constants/layout';
import { HasSidebarContext, SetSidebarHiddenContext } from '@/hooks/SidebarContext';
import { useLayout } from '@/hooks/useLayout';

import { findTabOfScreen } from './screensByTab';
import { Sidebar } from './Sidebar';
import type { TabName } from './tabs';

/** A running test offers no way out except its own, which asks first. */
const ROUTE_WITHOUT_SIDEBAR = 'MockTest';

/** Keeps the sidebar beside a detail screen where the window has room for both. */
export function DetailScreenLayout({ routeName, children }: { routeName: string; children: ReactNode }) {
  const navigation = useNavigation();
  const { width } = useLayout();
  const [isHidden, setIsHidden] = useState(routeName === ROUTE_WITHOUT_SIDEBAR);
  const tabName = findTabOfScreen(routeName);
  if (!tabName) return children;

  const hasSidebar = width >= breakpoints.extraWide && !isHidden;
  const openTab = (name: TabName) => navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
  return (
    <View style={styles.row}>
      {hasSidebar && <Sidebar selectedTab={tabName} onSelect={openTab} />}
      <View style={styles.screen}>
        <SetSidebarHiddenContext value={setIsHidden}>
          <HasSidebarContext value={hasSidebar}>{children}</HasSidebarContext>
        </SetSidebarHiddenContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1 },
});
