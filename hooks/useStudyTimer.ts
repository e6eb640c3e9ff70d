import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { SECOND_MS } from '@/domain/time/duration';

import { useIsForeground } from './useIsForeground';
import { useSession } from './useSession';
import { useLatestStudyDays } from './useStudyDays';

const SAVE_INTERVAL_SEC = 30;

interface StudyTimerOptions {
  /** Pass false while the screen shows nothing to study, such as a loading or a locked state. */
  isStudying?: boolean;
  /** Counts time in the background too, while audio plays. */
  isListening?: boolean;
}

/** Counts the time that the calling screen spends focused and in the foreground as study time. */
export function useStudyTimer({ isStudying = true, isListening = false }: StudyTimerOptions = {}): void {
  const { studyLog } = useSession();
  const latestDays = useLatestStudyDays();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isCounting = isListening || (isStudying && isFocused && isForeground);
  const addStudyTime = useEffectEvent((studySec: number) => studyLog.addStudyTime(studySec, latestDays));

  useEffect(() => {
    if (!isCounting) return;
    let savedUntil = performance.now();
    function saveElapsedTime() {
      const studySec = Math.floor((performance.now() - savedUntil) / SECOND_MS);
      savedUntil += studySec * SECOND_MS;
      if (studySec > 0) addStudyTime(studySec);
    }
    const timer = setInterval(saveElapsedTime, SAVE_INTERVAL_SEC * SECOND_MS);
    return () => {
      clearInterval(timer);
      saveElapsedTime();
    };
  }, [isCounting]);
}
