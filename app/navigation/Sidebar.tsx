import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Illustration, Row, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { TabBarItems } from './TabBarItems';
import type { TabSelection } from './tabs';

export function Sidebar(selection: TabSelection) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeArea = { width: sizes.sidebar + insets.left, paddingLeft: insets.left, paddingTop: insets.top };
  return (
    <View role="navigation" style={[styles.sidebar, safeArea]}>
      <Row style={styles.masthead}>
        <Illustration name="crescent-moon" size={28} />
        <Text variant="heading" font="display" maxFontSizeMultiplier={1}>
          Moonread
        </Text>
      </Row>
      <TabBarItems isInSidebar style={styles.items} {...selection} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidebar: { backgroundColor: colors.card, borderRightWidth: 1, borderRightColor: colors.border },
  masthead: { padding: spacing.xl },
  items: { gap: spacing.xs, paddingHorizontal: spacing.md },
}));
