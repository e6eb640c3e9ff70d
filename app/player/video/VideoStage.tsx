import { StatusBar } from 'expo-status-bar';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { commonDictionary } from '@/constants/i18n/common';
import { useDictionary } from '@/hooks/useDictionary';
import { useTheme } from '@/hooks/useTheme';

import { useVideoSource } from '../playback/useVideoSource';
import { usePlayback, usePlayer } from '../PlayerContext';
import { DarkAppearance } from './DarkAppearance';
import { EndCard } from './EndCard';
import { FailureMessage } from './FailureMessage';
import { Poster } from './Poster';
import { type FullscreenProps, StageOverlay } from './StageOverlay';
import { VideoSurface } from './VideoSurface';

/** The video and everything that is drawn over it. */
export function VideoStage(props: FullscreenProps) {
  const strings = useDictionary(commonDictionary);
  const { colors } = useTheme();
  const { video } = usePlayer();
  const { url, loadCount, failure, reload } = useVideoSource();
  const hasEnded = usePlayback((state) => state.hasEnded);
  const isBuffering = usePlayback((state) => state.status !== 'ready' && state.shouldPlay);
  const hasMessage = hasEnded || failure !== null;

  return (
    <DarkAppearance>
      {props.isFullscreen && <StatusBar hidden />}
      {url ? (
        <VideoSurface key={`${loadCount} ${url}`} url={url} />
      ) : (
        <Poster mediaKey={video.thumbnailKey} />
      )}
      {isBuffering && !hasMessage && (
        <ActivityIndicator
          aria-label={strings.loading}
          size="large"
          color={colors.onMedia}
          style={StyleSheet.absoluteFill}
        />
      )}
      {failure && <FailureMessage failure={failure} onRetry={() => void reload()} />}
      {hasEnded && !failure && <EndCard />}
      <StageOverlay {...props} hasMessage={hasMessage} />
    </DarkAppearance>
  );
}
