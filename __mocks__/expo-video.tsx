import { useEffect, useState } from 'react';
import { View } from 'react-native';

type Listener = (payload: unknown) => void;
type Source = { uri: string; metadata?: { title?: string } };

/** Stands in for the native player. A test drives it with `emit`. */
export class MockVideoPlayer {
  /** The players that are mounted, oldest first. */
  static instances: MockVideoPlayer[] = [];

  currentTime = 0;
  playing = false;
  preservesPitch = false;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;
  timeUpdateEventInterval = 0;
  private rate = 1;
  private readonly listeners = new Set<{ eventName: string; listener: Listener }>();

  constructor(readonly source: Source) {}

  get playbackRate() {
    return this.rate;
  }

  /** As on iOS, assigning a rate starts playback. */
  set playbackRate(rate: number) {
    this.rate = rate;
    this.play();
  }

  play() {
    this.setPlaying(true);
  }

  pause() {
    this.setPlaying(false);
  }

  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(eventName: string, payload?: unknown) {
    for (const entry of [...this.listeners]) if (entry.eventName === eventName) entry.listener(payload);
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.emit('playingChange', { isPlaying });
  }
}

export function useVideoPlayer(source: Source) {
  const [player] = useState(() => new MockVideoPlayer(source));
  useEffect(() => {
    MockVideoPlayer.instances.push(player);
    return () => {
      MockVideoPlayer.instances = MockVideoPlayer.instances.filter((instance) => instance !== player);
    };
  }, [player]);
  return player;
}

export function VideoView() {
  return <View testID="video" />;
}
