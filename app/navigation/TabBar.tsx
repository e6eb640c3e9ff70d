import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { radii } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayout } from '@/hooks/useLayout';

import { Sidebar } from './Sidebar';
import { TabBarItems } from './TabBarItems';
import { TAB_NAMES, type TabName } from './tabs';

/** A bottom bar, or a sidebar on wide screens, where the navigator sets `tabBarPosition` to `left`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isWide } = useLayout();
  const selectedTab = TAB_NAMES.find((name) => name === state.routes[state.index]?.name);

  function selectTab(name: TabName) {
    const route = state.routes.find((candidate) => candidate.name === name);
    const event = navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
    if (name !== selectedTab && !event.defaultPrevented) navigation.navigate(name, route?.params);
  }

  if (isWide) return <Sidebar selectedTab={selectedTab} onSelect={selectTab} />;

  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View role="navigation" style={styles.corners}>
      <TabBarItems selectedTab={selectedTab} onSelect={selectTab} style={[styles.bar, safeArea]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  // Continues the screen's gradient behind the bar's rounded corners.
  corners: { backgroundColor: gradients.background.at(-1) },
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
}));
