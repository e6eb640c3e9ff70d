import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, sizes, spacing } from '@/constants/layout';
import { toneColors } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/createThemedStyles';

import { Button } from '../Button';
import { FadeIn } from '../FadeIn';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { useNativeAnnouncement } from '../useAnnouncement';
import type { ToastRequest } from './overlayStore';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 6000;

const toneIcons = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
} as const;

/** Sits at the top, where neither the keyboard nor a screen's main action is. */
export function Toast({ toast, onDismiss }: { toast: ToastRequest; onDismiss: () => void }) {
  const { message, tone = 'neutral', action } = toast;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useNativeAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [action, onDismiss]);

  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <FadeIn offset={-spacing.lg} style={[styles.toast, !action && styles.passive]}>
        <Icon name={toneIcons[tone]} color={toneColors[tone].text} />
        <Text role="alert" variant="secondary" font="bold" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="text"
            size="small"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
