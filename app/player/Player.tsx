import { memo, useDeferredValue, useEffect, useMemo, useState } from 'react';

import type { WatchProgress } from '@/domain/progress/watchProgress';
import { useDocumentTitle } from '@/hooks/useDocumentTitle';

import { ControlBar } from './controls/ControlBar';
import type { PlayableVideo } from './PlayableVideo';
import { createPlaybackStore } from './playback/createPlaybackStore';
import { PlaybackEffects } from './playback/PlaybackEffects';
import { useHasVideoLoaded } from './playback/useHasVideoLoaded';
import { useWatchProgress } from './playback/useWatchProgress';
import { PlayerContext } from './PlayerContext';
import { PlayerLayout } from './PlayerLayout';
import { StudyPanel, type StudyTab } from './study/StudyPanel';
import { StudySkeleton } from './study/StudySkeleton';
import { WordLookupProvider } from './study/WordLookup';
import { useFullscreen } from './useFullscreen';
import { usePlayerShortcuts } from './usePlayerShortcuts';
import { VideoStage } from './video/VideoStage';
import { VideoDetails } from './VideoDetails';

const MAX_STUDY_DELAY_MS = 600;

interface PlayerProps {
  video: PlayableVideo;
  startSec: number | undefined;
  /** Undefined until the server's version is known. The video loads meanwhile, but does not start. */
  progress: WatchProgress | null | undefined;
}

export function Player({ video, startSec, progress }: PlayerProps) {
  const [store] = useState(() => createPlaybackStore(video.cues, video.durationSec));
  const context = useMemo(() => ({ video, store }), [video, store]);
  useWatchProgress({ video, store, startSec, progress });
  useDocumentTitle(video.title);

  return (
    <PlayerContext value={context}>
      <WordLookupProvider>
        <PlayerView />
      </WordLookupProvider>
    </PlayerContext>
  );
}

/** The transcript is the costliest part to render, so it waits for the video, unless that is slow to load. */
function useIsStudyMounted(): boolean {
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const hasVideoLoaded = useHasVideoLoaded();
  useEffect(() => {
    if (hasVideoLoaded) return;
    const timer = setTimeout(() => setHasTimedOut(true), MAX_STUDY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasVideoLoaded]);
  return useDeferredValue(hasVideoLoaded || hasTimedOut);
}

/** Memoized, so that a new `progress` after each save does not render the player again. */
const PlayerView = memo(function PlayerView() {
  const { isFullscreen, toggleFullscreen } = useFullscreen();
  const shortcuts = usePlayerShortcuts(toggleFullscreen);
  const [tab, setTab] = useState<StudyTab>('transcript');
  const isStudyMounted = useIsStudyMounted();

  return (
    <>
      <PlaybackEffects shortcuts={shortcuts} />
      <PlayerLayout
        isFullscreen={isFullscreen}
        stage={<VideoStage isFullscreen={isFullscreen} onToggleFullscreen={toggleFullscreen} />}
        study={
          isStudyMounted ? (
            <StudyPanel tab={tab} onTabChange={setTab} shortcuts={shortcuts} />
          ) : (
            <StudySkeleton />
          )
        }
        details={<VideoDetails />}
        footer={<ControlBar />}
      />
    </>
  );
});
