import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { createPlayhead } from '@/domain/playback/playhead';
import { getStartPositionSec } from '@/domain/playback/resumePosition';
import type { WatchProgress } from '@/domain/progress/watchProgress';
import { useSession } from '@/hooks/useSession';

import { canAutoplay } from '../platform/canAutoplay';
import type { PlayableVideo } from '../PlayableVideo';
import type { PlaybackStore } from './createPlaybackStore';
import { recordProgress } from './recordProgress';

interface WatchProgressOptions {
  video: PlayableVideo;
  store: PlaybackStore;
  startSec: number | undefined;
  progress: WatchProgress | null | undefined;
}

/** Starts playback at the saved position once `progress` is known, and saves progress from then on. */
export function useWatchProgress({ video, store, startSec, progress }: WatchProgressOptions): void {
  const session = useSession();
  const navigation = useNavigation();
  const isPreview = video.kind === 'preview';
  const [canStart, setCanStart] = useState(isPreview || progress !== undefined);
  if (!canStart && progress !== undefined) setCanStart(true);

  const startPlayback = useEffectEvent(() => {
    const savedProgress = isPreview ? null : progress;
    const positionSec = getStartPositionSec(startSec, savedProgress?.positionSec, video.durationSec);
    store.setState({ playhead: createPlayhead(positionSec, savedProgress?.playedRanges) });
    store.getState().seekTo(positionSec);
    // After a purchase the lesson replaces its preview while the Subscription screen still covers it.
    if (navigation.isFocused() && canAutoplay()) store.getState().play();
    if (isPreview) return;
    return recordProgress({ video, store, session, wasCompleted: savedProgress?.completed ?? false });
  });

  useEffect(() => (canStart ? startPlayback() : undefined), [canStart]);
}
