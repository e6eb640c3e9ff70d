import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type StoreApi, useStore } from 'zustand';

import { Button, EmptyState } from '@/components/ui';
import { playerDictionary } from '@/constants/i18n/player';
import { radii, sizes, spacing } from '@/constants/layout';
import type { PairedCue } from '@/domain/subtitles/cue';
import { SECOND_MS } from '@/domain/time/duration';
import { useDictionary } from '@/hooks/useDictionary';

import { selectActiveCueIndex } from '../playback/createPlaybackStore';
import { usePlayback, usePlayer } from '../PlayerContext';
import { TranscriptRow } from './TranscriptRow';
import { useSelectionReveal } from './useSelectionReveal';
import { useTranscriptFollowing } from './useTranscriptFollowing';

/** The list scrolls itself as rows change height, so it must not also compensate for the change. */
const NO_POSITION_MAINTENANCE = { disabled: true };

function renderRow({ item, index }: ListRenderItemInfo<PairedCue>) {
  return <TranscriptRow cue={item} index={index} />;
}

export function Transcript() {
  const strings = useDictionary(playerDictionary);
  const { video } = usePlayer();
  const { listProps, visibleIndexes, scrollToActiveCue } = useTranscriptFollowing();
  const revealSelection = useSelectionReveal(listProps.ref);
  if (video.cues.length === 0) return <EmptyState isInline title={strings.noTranscript} />;

  return (
    <View onLayout={revealSelection} style={styles.fill}>
      <FlashList
        {...listProps}
        testID="transcript"
        data={video.cues}
        renderItem={renderRow}
        maintainVisibleContentPosition={NO_POSITION_MAINTENANCE}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      />
      <ReturnButton visibleIndexes={visibleIndexes} onPress={scrollToActiveCue} />
    </View>
  );
}

function ReturnButton({
  visibleIndexes,
  onPress,
}: {
  visibleIndexes: StoreApi<number[]>;
  onPress: () => void;
}) {
  const activeIndex = usePlayback((state) => Math.max(0, selectActiveCueIndex(state)));
  const isOutOfView = useStore(
    visibleIndexes,
    (indexes) => indexes.length > 0 && !indexes.includes(activeIndex),
  );
  return isOutOfView ? <DelayedReturnButton onPress={onPress} /> : null;
}

/** Appears after a moment, so that it does not flash while the list scrolls to a distant sentence. */
function DelayedReturnButton({ onPress }: { onPress: () => void }) {
  const strings = useDictionary(playerDictionary);
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsShown(true), SECOND_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isShown) return null;
  return (
    <Button
      size="small"
      icon="locate"
      label={strings.showActiveSentence}
      onPress={onPress}
      style={styles.returnButton}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingBottom: sizes.touchTarget + spacing.xl },
  returnButton: { position: 'absolute', bottom: spacing.md, alignSelf: 'center', borderRadius: radii.pill },
});
