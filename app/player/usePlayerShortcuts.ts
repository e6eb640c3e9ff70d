import { selectActiveCueIndex } from './playback/createPlaybackStore';
import { usePlayer } from './PlayerContext';
import { listCueWords } from './study/videoWords';
import { useWordLookup } from './study/WordLookup';

/** Returns the player's handlers by `KeyboardEvent.code`. */
export function usePlayerShortcuts(toggleFullscreen: () => void): Record<string, () => void> {
  const { video, store } = usePlayer();
  const { glossaryIndex, showWordList, clearSelection } = useWordLookup();
  const { stepCue, toggleLoop, togglePlay } = store.getState();

  function showActiveWords() {
    const cue = video.cues[Math.max(0, selectActiveCueIndex(store.getState()))];
    if (cue) showWordList(listCueWords(video, cue, glossaryIndex));
  }

  return {
    Space: togglePlay,
    ArrowLeft: () => stepCue(-1),
    ArrowRight: () => stepCue(1),
    KeyR: toggleLoop,
    KeyW: showActiveWords,
    KeyF: toggleFullscreen,
    Escape: clearSelection,
  };
}
