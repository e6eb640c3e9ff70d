import type { ReactNode } from 'react';

import { Icon, Text, Touchable, type IconName } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { createThemedStyles } from '@/hooks/createThemedStyles';

interface MenuItemProps {
  icon: IconName;
  label: string;
  isCurrent?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuItem({ icon, label, isCurrent = false, trailing, onPress }: MenuItemProps) {
  const styles = useStyles();
  const color = isCurrent ? 'accent' : 'mutedText';
  return (
    <Touchable
      aria-label={label}
      aria-current={isCurrent}
      onPress={onPress}
      style={[styles.item, isCurrent && styles.current]}
    >
      <Icon name={icon} size={20} color={color} />
      <Text font={isCurrent ? 'bold' : 'regular'} color={color} style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.option,
  },
  current: { backgroundColor: colors.accentTint },
  label: { flex: 1 },
}));
