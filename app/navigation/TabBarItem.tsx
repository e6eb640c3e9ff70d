import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { radii, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { useHaptics } from '@/hooks/useHaptics';

import { tabIcons, type TabName } from './tabs';

interface TabBarItemProps {
  name: TabName;
  isSelected: boolean;
  isInSidebar: boolean;
  onPress: () => void;
}

export function TabBarItem({ name, isSelected, isInSidebar, onPress }: TabBarItemProps) {
  const styles = useStyles();
  const label = useDictionary(commonDictionary).tabs[name];
  const { playSelection } = useHaptics();
  const color = isSelected ? 'accent' : 'mutedText';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => {
        playSelection();
        onPress();
      }}
      style={isInSidebar ? [styles.sidebarItem, isSelected && styles.selectedSidebarItem] : styles.barItem}
    >
      {isSelected && !isInSidebar && <View style={styles.indicator} />}
      <Icon name={isSelected ? tabIcons[name] : `${tabIcons[name]}-outline`} size={23} color={color} />
      <Text
        variant={isInSidebar ? 'body' : 'caption'}
        font={isSelected ? 'bold' : 'regular'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  barItem: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: { position: 'absolute', top: 0, width: 36, height: 2, backgroundColor: colors.accent },
  sidebarItem: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.option,
  },
  selectedSidebarItem: { backgroundColor: colors.accentTint },
}));
