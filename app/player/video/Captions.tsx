import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing } from '@/constants/layout';
import { findVisibleCue } from '@/domain/subtitles/cueLookup';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useLayout } from '@/hooks/useLayout';
import { usePreference } from '@/hooks/usePreference';

import { usePlayback } from '../PlayerContext';

/** The system's largest text would cover the picture; the transcript shows the same text at any size. */
const MAX_FONT_SCALE = 1.3;

export function Captions() {
  const styles = useStyles();
  const { isMedium } = useLayout();
  const [mode] = usePreference('subtitleMode');
  const cue = usePlayback(({ cues, playhead }) => findVisibleCue(cues, playhead.positionSec));
  const english = mode === 'en' || mode === 'both' ? cue?.en : undefined;
  const chinese = mode === 'zh' || mode === 'both' ? cue?.zh : undefined;
  if (!english && !chinese) return null;

  const textProps = {
    size: isMedium ? 20 : 14,
    variant: 'label',
    font: 'regular',
    align: 'center',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  } as const;
  return (
    <View testID="captions" style={styles.box}>
      {english ? (
        <Text color="onMedia" {...textProps}>
          {english}
        </Text>
      ) : null}
      {chinese ? (
        <Text color="onMediaSecondary" {...textProps}>
          {chinese}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.mediaScrim,
    pointerEvents: 'none',
  },
}));
