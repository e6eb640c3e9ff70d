import { ListRow } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/layout';
import { fontFamilies, textVariants } from '@/constants/typography';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';

import type { ReminderTimeRowProps } from './ReminderTimeRow.types';

export function ReminderTimeRow({ title, value, onChange }: ReminderTimeRowProps) {
  const { colors, scheme } = useTheme();
  const textScale = useTextScale();
  const input = (
    <input
      type="time"
      aria-label={title}
      value={value}
      // The value is empty while a part of the time is cleared.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        minHeight: sizes.touchTarget,
        padding: spacing.sm,
        border: 'none',
        borderRadius: radii.small,
        background: colors.surface,
        color: colors.text,
        colorScheme: scheme,
        fontFamily: fontFamilies.regular,
        fontSize: Math.round(textVariants.body.size * textScale),
      }}
    />
  );
  return <ListRow icon="time-outline" title={title} trailing={input} />;
}
