import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  illustration?: IllustrationName;
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  trailing?: ReactNode;
  /** A button of its own, beside the pressable part of the row. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  illustration,
  leading,
  value,
  trailing,
  action,
  onPress,
  hasChevron = onPress !== undefined && !action,
  isDestructive,
  disabled,
  style,
  ...viewProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={isDestructive ? 'error' : 'accent'} />}
      {illustration && <Illustration name={illustration} size={40} />}
      {leading}
      <View style={styles.titles}>
        <Text variant="label" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" size={13} color="mutedText">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="secondary" color="mutedText" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="mutedText" />}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} disabled={disabled} style={[styles.row, style]} {...viewProps}>
          {content}
        </Touchable>
      ) : (
        <View style={[styles.row, style]} {...viewProps}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radii.small,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
});
