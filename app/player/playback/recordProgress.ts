import { AppState } from 'react-native';

import { getPlayedSec, isWatchedEnough } from '@/domain/playback/playedRanges';
import type { WatchProgress } from '@/domain/progress/watchProgress';
import type { UserSession } from '@/services/session/openUserSession';

import type { PlayableVideo } from '../PlayableVideo';
import type { PlaybackStore } from './createPlaybackStore';

const SAVE_INTERVAL_SEC = 10;

interface RecordProgressOptions {
  video: PlayableVideo;
  store: PlaybackStore;
  session: Pick<UserSession, 'records' | 'clock'>;
  wasCompleted: boolean;
}

/**
 * Saves the position every 10 s, on pause, on going to the background and when the returned function is
 * called. A position that has not moved is never written, so it cannot replace another device's.
 * The player's reports drive the saves, because Android suspends JavaScript timers in the background.
 */
export function recordProgress({ video, store, session, wasCompleted }: RecordProgressOptions): () => void {
  const { records, clock } = session;
  let savedSec = store.getState().playhead.positionSec;
  let isCompleted = wasCompleted;

  function savePosition(): void {
    const { positionSec, playedRanges } = store.getState().playhead;
    savedSec = positionSec;
    records.saveRecord('watchProgress', video.id, {
      mediaId: video.id,
      kind: video.kind === 'theme' ? 'theme' : 'lesson',
      issueId: video.kind === 'theme' ? null : video.issueId,
      title: video.title,
      thumbnailKey: video.thumbnailKey,
      durationSec: Math.round(video.durationSec),
      positionSec: Math.round(positionSec),
      playedSec: Math.round(getPlayedSec(playedRanges)),
      playedRanges,
    } satisfies Omit<WatchProgress, 'completed' | 'completedAt' | 'updatedAt'>);
  }

  function saveIfMoved(): void {
    if (store.getState().playhead.positionSec !== savedSec) savePosition();
  }

  const unsubscribe = store.subscribe(({ playhead, shouldPlay, speed }) => {
    // 10 s of the video or of the clock, whichever passes first.
    const isSaveDue = Math.abs(playhead.positionSec - savedSec) >= SAVE_INTERVAL_SEC * Math.min(speed, 1);
    if (!isCompleted && isWatchedEnough(playhead.playedRanges, video.durationSec)) {
      isCompleted = true;
      savePosition();
      records.saveFields('watchProgress', video.id, { completed: true, completedAt: clock.getTime() });
    } else if (isSaveDue || !shouldPlay) {
      saveIfMoved();
    }
  });
  const appStateSubscription = AppState.addEventListener('change', saveIfMoved);

  return () => {
    unsubscribe();
    appStateSubscription.remove();
    saveIfMoved();
  };
}
