import { speakingDictionary } from '@/constants/i18n/speaking';
import { PASSING_SCORE } from '@/domain/speaking/assessment';
import {
  getPreviousMode,
  getUnlockProgress,
  isModeUnlocked,
  REQUIRED_PASS_COUNT,
  type SpeakingMode,
} from '@/domain/speaking/modes';
import { useDictionary } from '@/hooks/useDictionary';
import { useProfile } from '@/hooks/useProfile';

/** Returns what the user must still do to unlock `mode`, or null if it is unlocked. */
export function useUnlockRequirement(mode: SpeakingMode) {
  const strings = useDictionary(speakingDictionary);
  const passCounts = useProfile().speakingPassCounts;
  const previousMode = getPreviousMode(mode);
  if (!previousMode || isModeUnlocked(mode, passCounts)) return null;

  const passCount = getUnlockProgress(previousMode, passCounts);
  const hint = strings.unlockHint(
    REQUIRED_PASS_COUNT - passCount,
    strings.modes[previousMode].title,
    PASSING_SCORE,
  );
  return { previousMode, passCount, hint };
}
