import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Row, SegmentedControl } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { sizes, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { usePreference } from '@/hooks/usePreference';

import { selectIsRunning } from '../playback/createPlaybackStore';
import { usePlayback, usePlayer } from '../PlayerContext';
import { SeekBar } from './SeekBar';
import { SettingButton } from './SettingButton';

const NEXT_SUBTITLE_MODES = { both: 'zh', zh: 'en', en: 'off', off: 'both' } as const;
const formatSpeed = (speed: number) => `${speed}×`;
const SPEED_OPTIONS = ([0.5, 0.75, 1, 1.25, 1.5] as const).map((value) => ({
  value,
  label: formatSpeed(value),
}));

export function PlaybackControls({ isSingleRow = false }: { isSingleRow?: boolean }) {
  const strings = useDictionary(playerDictionary);
  const { stepCue, togglePlay } = usePlayer().store.getState();
  const isRunning = usePlayback(selectIsRunning);
  const [subtitleMode, setSubtitleMode] = usePreference('subtitleMode');
  const [speed, setSpeed] = usePreference('playbackRate');
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);

  return (
    <View>
      {isChoosingSpeed && (
        <View style={styles.speedOptions}>
          <SegmentedControl
            label={strings.speedOptions}
            options={SPEED_OPTIONS}
            value={speed}
            onChange={(nextSpeed) => {
              setSpeed(nextSpeed);
              setIsChoosingSpeed(false);
            }}
          />
        </View>
      )}
      {!isSingleRow && <SeekBar />}
      <Row gap="none" justify="space-between">
        <SettingButton
          text={strings.subtitleModeAbbreviations[subtitleMode]}
          label={strings.subtitles(strings.subtitleModes[subtitleMode])}
          onPress={() => setSubtitleMode(NEXT_SUBTITLE_MODES[subtitleMode])}
        />
        <IconButton
          variant="plain"
          icon="play-skip-back"
          label={strings.previousSentence}
          onPress={() => stepCue(-1)}
        />
        <IconButton
          variant="filled"
          size={isSingleRow ? sizes.touchTarget : 60}
          icon={isRunning ? 'pause' : 'play'}
          label={isRunning ? strings.pause : strings.play}
          onPress={togglePlay}
        />
        <IconButton
          variant="plain"
          icon="play-skip-forward"
          label={strings.nextSentence}
          onPress={() => stepCue(1)}
        />
        {isSingleRow && (
          <View style={styles.inlineSeekBar}>
            <SeekBar />
          </View>
        )}
        <SettingButton
          text={formatSpeed(speed)}
          label={strings.speed(formatSpeed(speed))}
          isExpanded={isChoosingSpeed}
          onPress={() => setIsChoosingSpeed(!isChoosingSpeed)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  speedOptions: { paddingTop: spacing.md },
  inlineSeekBar: { flex: 1, paddingHorizontal: spacing.sm },
});
