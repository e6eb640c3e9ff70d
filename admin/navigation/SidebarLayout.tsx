import { CommonActions, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { IconButton, Illustration, Row, Sheet, Stack, Text } from '@/components/ui';
import { spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useLayout } from '@/hooks/useLayout';

import { shellDictionary } from '../i18n/shell';
import { Menu, type MenuRoute } from './Menu';

interface SidebarLayoutProps {
  route: MenuRoute | undefined;
  dispatch: (action: NavigationAction) => void;
  children: ReactNode;
}

/** Puts the menu beside the screens, or behind a button when the window is narrow. */
export function SidebarLayout({ route, dispatch, children }: SidebarLayoutProps) {
  const styles = useStyles();
  const strings = useDictionary(shellDictionary);
  const { isWide } = useLayout();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openRoute(nextRoute: MenuRoute) {
    setIsMenuOpen(false);
    dispatch(CommonActions.reset({ index: 0, routes: [nextRoute] }));
  }

  const menu = <Menu currentRoute={route} onSelect={openRoute} />;
  return (
    <View style={[styles.fill, isWide && styles.row]}>
      <View role="navigation" style={isWide ? styles.sidebar : styles.topBar}>
        <Row style={isWide ? styles.wideMasthead : styles.masthead}>
          <Illustration name="crescent-moon" size={32} />
          <Stack gap="none" flex={1}>
            <Text variant="heading" font="display">
              Moonread
            </Text>
            <Text variant="caption" color="mutedText">
              {strings.name}
            </Text>
          </Stack>
          {!isWide && <IconButton icon="menu" label={strings.menu} onPress={() => setIsMenuOpen(true)} />}
        </Row>
        {isWide && <ScrollView contentContainerStyle={styles.menu}>{menu}</ScrollView>}
      </View>
      <View style={styles.fill}>{children}</View>
      <Sheet isVisible={isMenuOpen} title={strings.menu} onClose={() => setIsMenuOpen(false)}>
        {menu}
      </Sheet>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidebar: { width: 248, backgroundColor: colors.card, borderRightWidth: 1, borderColor: colors.border },
  topBar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  masthead: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  wideMasthead: { padding: spacing.xl },
  menu: { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
}));
