import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MediaImage } from '@/components/MediaImage';
import { Card, IconButton } from '@/components/ui';
import { commonDictionary } from '@/constants/i18n/common';
import { playerDictionary } from '@/constants/i18n/player';
import { columnWidths, spacing } from '@/constants/layout';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

import { PlaybackControls } from '../controls/PlaybackControls';
import { useVideoSource } from '../playback/useVideoSource';
import { usePlayback, usePlayer } from '../PlayerContext';
import { Captions } from './Captions';
import { CloseButton } from './CloseButton';
import { EndCard } from './EndCard';
import { FailureMessage } from './FailureMessage';
import { PreviewLabel } from './PreviewLabel';
import { useControlVisibility } from './useControlVisibility';
import { VideoSurface } from './VideoSurface';

interface VideoStageProps {
  isFullscreen: boolean;
  onToggleFullscreen: () => void;
}

/** The video and everything that is drawn over it. */
export function VideoStage({ isFullscreen, onToggleFullscreen }: VideoStageProps) {
  const strings = useDictionary(playerDictionary);
  const { loading } = useDictionary(commonDictionary);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { video, store } = usePlayer();
  const { url, loadCount, failure, reload } = useVideoSource();
  const { areControlsVisible, toggleControls, postponeHiding } = useControlVisibility(isFullscreen);
  const hasEnded = usePlayback((state) => state.hasEnded);
  const isBuffering = usePlayback((state) => state.status !== 'ready' && state.shouldPlay);
  const hasMessage = hasEnded || failure !== null;

  return (
    <>
      {isFullscreen && <StatusBar hidden />}
      <MediaImage mediaKey={video.thumbnailKey} contentFit="contain" style={StyleSheet.absoluteFill} />
      {url && <VideoSurface key={`${loadCount} ${url}`} url={url} />}
      <Pressable
        role="button"
        aria-label={areControlsVisible ? strings.hideControls : strings.showControls}
        // Outside fullscreen it only repeats the play button.
        aria-hidden={!isFullscreen}
        tabIndex={isFullscreen ? 0 : -1}
        onPress={isFullscreen ? toggleControls : store.getState().togglePlay}
        style={StyleSheet.absoluteFill}
      />
      {isBuffering && !hasMessage && (
        <ActivityIndicator
          aria-label={loading}
          size="large"
          color={colors.onMedia}
          style={[StyleSheet.absoluteFill, styles.spinner]}
        />
      )}
      {failure && <FailureMessage failure={failure} onRetry={() => void reload()} />}
      {hasEnded && !failure && <EndCard />}
      <View style={[styles.overlay, isFullscreen && insets]}>
        {!hasMessage && <Captions />}
        {isFullscreen && areControlsVisible && !hasMessage && (
          <Card onPointerDown={postponeHiding} onTouchStart={postponeHiding} style={styles.controls}>
            <PlaybackControls />
          </Card>
        )}
        {!isFullscreen && <CloseButton />}
        {video.kind === 'preview' && !hasMessage && <PreviewLabel />}
        {areControlsVisible && (
          <IconButton
            variant="overlay"
            icon={isFullscreen ? 'contract' : 'expand'}
            label={isFullscreen ? strings.exitFullscreen : strings.enterFullscreen}
            onPress={onToggleFullscreen}
            style={styles.fullscreenButton}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    width: '100%',
    maxWidth: columnWidths.narrow,
    alignSelf: 'center',
    paddingTop: 0,
    paddingBottom: spacing.sm,
  },
  fullscreenButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
