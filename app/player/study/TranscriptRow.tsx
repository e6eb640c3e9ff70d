import { memo } from 'react';
import { Pressable, View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, sizes, spacing } from '@/constants/layout';
import type { PairedCue } from '@/domain/subtitles/cue';
import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useDictionary } from '@/hooks/useDictionary';
import { formatClock } from '@/hooks/useFormatters';
import { usePreference } from '@/hooks/usePreference';

import { selectActiveCueIndex } from '../playback/createPlaybackStore';
import { usePlayback } from '../PlayerContext';
import { CueText } from './CueText';
import { SentenceActions } from './SentenceActions';

/** Each row subscribes to whether it is active, so that a change of cue renders two rows and not the list. */
export const TranscriptRow = memo(function TranscriptRow({ cue, index }: { cue: PairedCue; index: number }) {
  const styles = useStyles();
  const strings = useDictionary(playerDictionary);
  const [subtitleMode] = usePreference('subtitleMode');
  const isActive = usePlayback((state) => selectActiveCueIndex(state) === index);
  const playFrom = usePlayback((state) => state.playFrom);
  const playCue = () => playFrom(cue.startSec);
  const clock = formatClock(cue.startSec);
  const isChineseShown = cue.zh !== '' && (subtitleMode === 'zh' || subtitleMode === 'both');

  return (
    // The whole row seeks, but assistive technology gets the time button, so that it can read the text.
    <Pressable
      testID={isActive ? 'active-sentence' : 'sentence'}
      accessible={false}
      tabIndex={-1}
      onPress={playCue}
      style={[styles.row, isActive && styles.active]}
    >
      <View style={styles.text}>
        <CueText cue={cue} cueIndex={index} isActive={isActive} />
        {isChineseShown && (
          <Text variant="secondary" color="mutedText">
            {cue.zh}
          </Text>
        )}
        {isActive && <SentenceActions cue={cue} cueIndex={index} />}
      </View>
      <Touchable aria-label={strings.playFrom(clock)} onPress={playCue} style={styles.time}>
        <Text
          variant="caption"
          font={isActive ? 'bold' : 'regular'}
          color={isActive ? 'accent' : 'mutedText'}
        >
          {clock}
        </Text>
      </Touchable>
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.md,
    borderRadius: radii.option,
  },
  active: { backgroundColor: colors.accentTint },
  text: { flex: 1, gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  time: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.option,
  },
}));
