import type { VideoPlayer } from 'expo-video';

import type { PlaybackStore } from './createPlaybackStore';

/** Short enough for a sentence loop to restart before the next sentence is heard. */
const TIME_UPDATE_INTERVAL_SEC = 0.1;

/** Returns the function that stops the updates. On the web their timer would outlive the player. */
export function startTimeUpdates(player: VideoPlayer): () => void {
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  return () => {
    player.timeUpdateEventInterval = 0;
  };
}

/** Makes `player` continue from the position in `store` and report to it. Returns the disconnect function. */
export function connectVideoPlayer(player: VideoPlayer, store: PlaybackStore): () => void {
  player.preservesPitch = true;
  // expo-video selects the iOS "playback" audio category whenever it plays. That category ignores the
  // silent switch, and returns the sound to the loudspeaker after a recording.
  player.audioMixingMode = 'doNotMix';
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      // Android reports "idle" at the end of the video, which is no reason to show a spinner.
      if (status !== 'idle') store.setState({ status: status === 'readyToPlay' ? 'ready' : status });
    }),
    player.addListener('playingChange', ({ isPlaying }) => store.getState().reportPlaying(isPlaying)),
    player.addListener('timeUpdate', ({ currentTime }) => {
      const { status, reportPosition } = store.getState();
      if (status === 'ready') reportPosition(currentTime);
    }),
    player.addListener('playToEnd', () => store.getState().reportEnd()),
  ];

  store.setState({ player, status: 'loading', isPlaying: false });
  const { play, playhead, seekTo, shouldPlay } = store.getState();
  seekTo(playhead.positionSec);
  if (shouldPlay) play();

  return () => {
    subscriptions.forEach((subscription) => subscription.remove());
    store.setState({ player: null, isPlaying: false });
  };
}
