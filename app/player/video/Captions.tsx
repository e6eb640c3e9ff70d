import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { radii, spacing } from '@/constants/layout';
import { findVisibleCue } from '@/domain/subtitles/cueLookup';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { usePreference } from '@/hooks/usePreference';

import { usePlayback } from '../PlayerContext';

/** The system's largest text would cover the picture; the transcript shows the same text at any size. */
const MAX_FONT_SCALE = 1.3;
/** The size follows the video's width: 13 points on an upright phone, and 19 on a phone on its side. */
const FONT_SIZE = { base: 8, perPointOfWidth: 0.0135, min: 12, max: 36 };

export function Captions() {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { base, perPointOfWidth, min, max } = FONT_SIZE;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.area}>
      <CaptionText fontSize={Math.min(Math.max(base + width * perPointOfWidth, min), max)} />
    </View>
  );
}

function CaptionText({ fontSize }: { fontSize: number }) {
  const styles = useStyles();
  const [mode] = usePreference('subtitleMode');
  const cue = usePlayback(({ cues, playhead }) => findVisibleCue(cues, playhead.positionSec));
  const english = mode === 'en' || mode === 'both' ? cue?.en : undefined;
  const chinese = mode === 'zh' || mode === 'both' ? cue?.zh : undefined;
  if (!english && !chinese) return null;

  const textProps = {
    size: fontSize,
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
  area: { pointerEvents: 'none' },
  box: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.mediaScrim,
  },
}));
