import type { CSSProperties } from 'react';

import { radii, sizes, spacing } from '@/constants/layout';
import { fontFamilies, textVariants } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';

/** Makes the browser's own select and date controls look like a TextField. */
export function useControlStyle(isInvalid: boolean): CSSProperties {
  const { colors, scheme } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    height: sizes.button,
    paddingInline: spacing.lg,
    border: isInvalid ? `2px solid ${colors.error}` : `1px solid ${colors.border}`,
    borderRadius: radii.option,
    outlineColor: colors.accent,
    backgroundColor: colors.card,
    color: colors.text,
    colorScheme: scheme,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.reading.size,
  };
}
