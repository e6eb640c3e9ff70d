import { memo, useDeferredValue, useMemo, useState } from 'react';

import type { WatchProgress } from '@/domain/progress/watchProgress';

import { ControlBar } from './controls/ControlBar';
import type { PlayableVideo } from './PlayableVideo';
import { createPlaybackStore } from './playback/createPlaybackStore';
import { PlaybackEffects } from './playback/PlaybackEffects';
import { useWatchProgress } from './playback/useWatchProgress';
import { PlayerContext } from './PlayerContext';
import { PlayerLayout } from './PlayerLayout';
import { StudyPanel, type StudyTab } from './study/StudyPanel';
import { WordLookupProvider } from './study/WordLookup';
import { useFullscreen } from './useFullscreen';
import { VideoStage } from './video/VideoStage';
import { VideoDetails } from './VideoDetails';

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

  return (
    <PlayerContext value={context}>
      <PlayerView />
    </PlayerContext>
  );
}

/** Memoized, so that a new `progress` after each save does not render the player again. */
const PlayerView = memo(function PlayerView() {
  const { isFullscreen, toggleFullscreen } = useFullscreen();
  const [tab, setTab] = useState<StudyTab>('transcript');
  // The transcript is the costliest part to render, so it follows once the video has started to load.
  const isStudyMounted = useDeferredValue(true, false);

  return (
    <WordLookupProvider>
      <PlaybackEffects onToggleFullscreen={toggleFullscreen} />
      <PlayerLayout
        isFullscreen={isFullscreen}
        stage={<VideoStage isFullscreen={isFullscreen} onToggleFullscreen={toggleFullscreen} />}
        study={isStudyMounted && <StudyPanel tab={tab} onTabChange={setTab} />}
        details={<VideoDetails />}
        footer={<ControlBar />}
      />
    </WordLookupProvider>
  );
});
