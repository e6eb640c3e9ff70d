import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { sizes, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useGoBack } from './useGoBack';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** `back` and `close` center the title after a round button; `large` is a tab's heading. */
  variant?: 'back' | 'close' | 'large';
  /** Replaces the button's default action, which is to go back. */
  onBack?: () => void;
  trailing?: ReactNode;
}

function BackButton({ isClose, onPress }: { isClose: boolean; onPress?: () => void }) {
  const strings = useDictionary(commonDictionary);
  const goBack = useGoBack();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={isClose ? strings.close : strings.back}
      onPress={onPress ?? goBack}
    />
  );
}

export function ScreenHeader({ title, subtitle, variant = 'back', onBack, trailing }: ScreenHeaderProps) {
  const isLarge = variant === 'large';
  const align = isLarge ? 'left' : 'center';
  return (
    <View style={styles.header}>
      {!isLarge && (
        <View style={styles.side}>
          <BackButton isClose={variant === 'close'} onPress={onBack} />
        </View>
      )}
      <View style={styles.titles}>
        {title !== undefined && (
          <Text role="heading" variant={isLarge ? 'title' : 'subheading'} align={align} numberOfLines={2}>
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text variant={isLarge ? 'secondary' : 'caption'} color="mutedText" align={align}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={[styles.side, styles.trailing]}>
        <View style={styles.actions}>{trailing}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  // Both sides grow from the same basis, which centers the title unless the actions need more room.
  side: { flexGrow: 1, minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  trailing: { alignItems: 'flex-end' },
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  titles: { flexShrink: 1 },
});
