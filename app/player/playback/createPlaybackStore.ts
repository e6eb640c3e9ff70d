import type { VideoPlayer } from 'expo-video';
import { createStore, type StoreApi } from 'zustand';

import { advancePlayhead, createPlayhead, type Playhead, seekPlayhead } from '@/domain/playback/playhead';
import { getLoopRestartSec } from '@/domain/playback/sentenceLoop';
import type { PairedCue } from '@/domain/subtitles/cue';
import { findCueIndex } from '@/domain/subtitles/cueLookup';

export interface PlaybackState {
  cues: PairedCue[];
  playhead: Playhead;
  status: 'loading' | 'ready' | 'error';
  /** What the learner asked for. It outlasts buffering and a change of `player`. */
  shouldPlay: boolean;
  isPlaying: boolean;
  hasEnded: boolean;
  speed: number;
  /** The index of the cue that repeats, or null. */
  loopIndex: number | null;
  /** Null while there is no video URL. Each new URL brings a new player. */
  player: VideoPlayer | null;

  play: () => void;
  pause: () => void;
  togglePlay: () => void;
  seekTo: (positionSec: number) => void;
  playFrom: (positionSec: number) => void;
  stepCue: (offset: 1 | -1) => void;
  toggleLoop: () => void;
  setSpeed: (speed: number) => void;
  reportPosition: (reportedSec: number) => void;
  reportPlaying: (isPlaying: boolean) => void;
  reportEnd: () => void;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function selectActiveCueIndex({ cues, loopIndex, playhead }: PlaybackState): number {
  return loopIndex ?? findCueIndex(cues, playhead.positionSec);
}

/** Phones report "not playing" while they buffer, which the learner sees as still playing. */
export function selectIsRunning({ isPlaying, shouldPlay, status }: PlaybackState): boolean {
  return isPlaying || (shouldPlay && status === 'loading');
}

/** Holds one video's playback, so that each component subscribes only to the part that it draws. */
export function createPlaybackStore(cues: PairedCue[], durationSec: number): PlaybackStore {
  return createStore<PlaybackState>((set, get) => ({
    cues,
    playhead: createPlayhead(0),
    status: 'loading',
    shouldPlay: false,
    speed: 1,
    isPlaying: false,
    hasEnded: false,
    loopIndex: null,
    player: null,

    play() {
      const { hasEnded, player, seekTo, speed } = get();
      if (hasEnded) seekTo(0);
      set({ shouldPlay: true });
      if (!player) return;
      player.playbackRate = speed;
      player.play();
    },

    pause() {
      set({ shouldPlay: false });
      get().player?.pause();
    },

    togglePlay() {
      if (selectIsRunning(get())) get().pause();
      else get().play();
    },

    seekTo(positionSec) {
      const { loopIndex, player, playhead } = get();
      set({
        playhead: seekPlayhead(playhead, positionSec),
        hasEnded: false,
        loopIndex: loopIndex === null ? null : Math.max(0, findCueIndex(cues, positionSec)),
      });
      if (player) player.currentTime = positionSec;
    },

    playFrom(positionSec) {
      get().seekTo(positionSec);
      get().play();
    },

    stepCue(offset) {
      const cue = cues[Math.max(0, selectActiveCueIndex(get()) + offset)];
      if (cue) get().playFrom(cue.startSec);
    },

    toggleLoop() {
      const activeIndex = selectActiveCueIndex(get());
      const cue = cues[activeIndex];
      if (get().loopIndex !== null || !cue) {
        set({ loopIndex: null });
        return;
      }
      set({ loopIndex: activeIndex });
      if (!selectIsRunning(get())) get().playFrom(cue.startSec);
    },

    setSpeed(speed) {
      set({ speed });
      // On iOS, assigning playbackRate starts a paused video, so then the rate waits for play().
      const { player } = get();
      if (player && selectIsRunning(get())) player.playbackRate = speed;
    },

    reportPosition(reportedSec) {
      const { hasEnded, loopIndex, playhead: previousPlayhead, seekTo } = get();
      const playhead = advancePlayhead(previousPlayhead, reportedSec);
      if (hasEnded || playhead === previousPlayhead) return;
      set({ playhead });
      const restartSec = loopIndex === null ? null : getLoopRestartSec(cues, loopIndex, playhead.positionSec);
      if (restartSec !== null) seekTo(restartSec);
    },

    reportPlaying(isPlaying) {
      // The lock screen, headphones and phone calls also start and stop the player.
      const { player, shouldPlay, speed, status } = get();
      if (isPlaying) {
        set({ isPlaying, shouldPlay: true, hasEnded: false });
        if (player && player.playbackRate !== speed) player.playbackRate = speed;
      } else {
        // Only a stop while the video is ready is a pause; any other is buffering or a failure.
        set({ isPlaying, shouldPlay: shouldPlay && status !== 'ready' });
      }
    },

    reportEnd() {
      const { loopIndex, playhead, playFrom } = get();
      const loopCue = loopIndex === null ? undefined : cues[loopIndex];
      if (loopCue) playFrom(loopCue.startSec);
      else set({ hasEnded: true, shouldPlay: false, playhead: advancePlayhead(playhead, durationSec) });
    },
  }));
}
