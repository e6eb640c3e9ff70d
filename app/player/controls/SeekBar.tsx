import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { sizes } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

import { usePlayback, usePlayer } from '../PlayerContext';

export function SeekBar() {
  const strings = useDictionary(playerDictionary);
  const { colors } = useTheme();
  const { video, store } = usePlayer();
  const positionSec = usePlayback((state) => Math.floor(state.playhead.positionSec));
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const shownSec = draggedSec ?? positionSec;

  function finishDrag(targetSec: number) {
    store.getState().seekTo(targetSec);
    setDraggedSec(null);
  }

  return (
    <Row>
      <Text testID="playback-position" variant="caption" color="mutedText" style={styles.clock}>
        {formatClock(shownSec)}
      </Text>
      <Slider
        role="slider"
        // The native slider ignores the `aria-*` props, which serve the web.
        accessibilityLabel={strings.position}
        aria-label={strings.position}
        aria-valuemin={0}
        aria-valuemax={Math.round(video.durationSec)}
        aria-valuenow={Math.round(shownSec)}
        aria-valuetext={formatClock(shownSec)}
        tapToSeek
        value={shownSec}
        maximumValue={video.durationSec}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.surface}
        thumbTintColor={colors.accent}
        thumbSize={14}
        onSlidingStart={setDraggedSec}
        // A screen reader changes the value without a drag.
        onValueChange={draggedSec === null ? finishDrag : setDraggedSec}
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
      <Text variant="caption" color="mutedText" align="right" style={styles.clock}>
        {formatClock(video.durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  clock: { minWidth: 32, fontVariant: ['tabular-nums'] },
  slider: { flex: 1, height: sizes.touchTarget },
});
