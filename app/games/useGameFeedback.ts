import { useAudioPlayer } from 'expo-audio';

import correctSound from '@/assets/sounds/correct.wav';
import finishSound from '@/assets/sounds/finish.wav';
import incorrectSound from '@/assets/sounds/incorrect.wav';
import { useHaptics } from '@/hooks/useHaptics';
import { usePreference } from '@/hooks/usePreference';
import { logError } from '@/services/logError';

type FeedbackName = 'correct' | 'incorrect' | 'finish';

/** Deactivating the iOS audio session at the end of an effect would cut off a word that is being spoken. */
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/** Returns a function that plays a haptic effect and, unless it is turned off, a sound. */
export function useGameFeedback(): (name: FeedbackName) => void {
  const [isSoundEnabled] = usePreference('isGameSoundEnabled');
  const { playSuccess, playError } = useHaptics();
  const players = {
    correct: useAudioPlayer(correctSound, PLAYER_OPTIONS),
    incorrect: useAudioPlayer(incorrectSound, PLAYER_OPTIONS),
    finish: useAudioPlayer(finishSound, PLAYER_OPTIONS),
  };

  return (name) => {
    if (name === 'incorrect') playError();
    else playSuccess();
    if (!isSoundEnabled) return;
    // A player stays at the end of its sound.
    players[name]
      .seekTo(0)
      .then(() => players[name].play())
      .catch((error) => logError(`Playing the "${name}" sound`, error));
  };
}
