import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { connectVideoPlayer, startTimeUpdates } from '../playback/connectVideoPlayer';
import { useHasVideoLoaded } from '../playback/useHasVideoLoaded';
import { usePlayer } from '../PlayerContext';
import { Poster } from './Poster';

/** Plays `url` from the position in the playback store. Give it a new key to load another URL. */
export function VideoSurface({ url }: { url: string }) {
  const { video, store } = usePlayer();
  const [source] = useState({ uri: url, metadata: { title: video.title, artist: 'Moonread' } });
  const player = useVideoPlayer(source);
  const hasLoaded = useHasVideoLoaded();

  // A layout effect is cleaned up before useVideoPlayer releases the player, which then throws when used.
  useLayoutEffect(() => startTimeUpdates(player), [player]);
  // A passive effect runs after the web's VideoView has attached its element, without which seeks are lost.
  useEffect(() => connectVideoPlayer(player, store), [player, store]);

  return (
    <>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores rounded corners and screen transitions.
        surfaceType="textureView"
        style={styles.video}
      />
      {!hasLoaded && <Poster mediaKey={video.thumbnailKey} />}
    </>
  );
}

const styles = StyleSheet.create({ video: { position: 'absolute', width: '100%', height: '100%' } });
