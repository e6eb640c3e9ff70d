import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { getCoverGradient } from '@/constants/coverGradients';
import { useTextScale } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';

const ROOT_FONT_SIZE = 16;

/** Returns the custom properties that the pages' stylesheets read. `contentId` selects the gradient. */
export function useStyleVariables(contentId: string, textPercentage = 100): Record<string, string> {
  const { colors } = useTheme();
  const textScale = (useTextScale() * useWindowDimensions().fontScale * textPercentage) / 100;
  return useMemo(
    () => ({
      ...colors,
      coverGradient: `linear-gradient(160deg, ${getCoverGradient(contentId).join(', ')})`,
      rootFontSize: `${ROOT_FONT_SIZE * textScale}px`,
    }),
    [colors, contentId, textScale],
  );
}
