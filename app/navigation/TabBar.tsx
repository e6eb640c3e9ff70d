import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';

import { Illustration, Row, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayout } from '@/hooks/useLayout';

import { isTabName, TabBarItem } from './TabBarItem';

/** A bottom bar, or a sidebar on wide screens, where the navigator sets `tabBarPosition` to `left`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isWide } = useLayout();

  const items = state.routes.map((route, index) => {
    const isSelected = index === state.index;
    function selectTab() {
      const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    }
    return (
      isTabName(route.name) && (
        <TabBarItem
          key={route.key}
          name={route.name}
          isSelected={isSelected}
          isInSidebar={isWide}
          onPress={selectTab}
        />
      )
    );
  });

  if (isWide) {
    const safeArea = { width: sizes.sidebar + insets.left, paddingLeft: insets.left, paddingTop: insets.top };
    return (
      <View style={[styles.sidebar, safeArea]}>
        <Row style={styles.masthead}>
          <Illustration name="crescent-moon" size={28} />
          <Text variant="heading" font="display" maxFontSizeMultiplier={1}>
            Moonread
          </Text>
        </Row>
        <View role="tablist" style={styles.sidebarItems}>
          {items}
        </View>
      </View>
    );
  }

  const safeArea = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  return (
    <View style={styles.corners}>
      <View role="tablist" style={[styles.bar, safeArea]}>
        {items}
      </View>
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
  sidebar: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  masthead: { padding: spacing.xl },
  sidebarItems: { gap: spacing.xs, paddingHorizontal: spacing.md },
}));
