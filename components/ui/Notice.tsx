import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '@/constants/layout';
import { type Tone, toneColors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './StateView';
import { Text } from './Text';
import { useNativeAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
}

const toneIcons: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  gold: 'time',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

/** An inline message that stays on the screen. Errors and successes are announced. */
export function Notice({ message, tone = 'accent', icon = toneIcons[tone], action }: NoticeProps) {
  const { colors } = useTheme();
  const { text, tint } = toneColors[tone];
  const isResult = tone === 'error' || tone === 'success';
  useNativeAnnouncement(isResult ? message : null);

  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} color={text} />
      <Text variant="secondary" role={isResult ? 'alert' : undefined} style={styles.message}>
        {message}
      </Text>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.option,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
