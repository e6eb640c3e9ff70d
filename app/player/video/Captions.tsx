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
/** About 13 points on an upright phone. */
const FONT_SIZE_PER_WIDTH = 0.034;
const MIN_FONT_SIZE = 12;
const MAX_FONT_SIZE = 19;

export function Captions() {
  const styles = useStyles();
  const { width } = useLayout();
  const [mode] = usePreference('subtitleMode');
  const cue = usePlayback(({ cues, playhead }) => findVisibleCue(cues, playhead.positionSec));
  const english = mode === 'en' || mode === 'both' ? cue?.en : undefined;
  const chinese = mode === 'zh' || mode === 'both' ? cue?.zh : undefined;
  if (!english && !chinese) return null;

  const textProps = {
    size: Math.min(Math.max(width * FONT_SIZE_PER_WIDTH, MIN_FONT_SIZE), MAX_FONT_SIZE),
    variant: 'heading',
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
