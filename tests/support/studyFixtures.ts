import type { StudyDay } from '@/domain/progress/studyDay';
import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDate } from '@/domain/time/taipeiTime';

/** From today backwards: a streak of 12 days, and some days before it. */
const DAILY_MINUTES = [
  18, 24, 15, 32, 9, 26, 18, 12, 20, 14, 30, 8, 0, 0, 16, 22, 0, 10, 25, 12, 0, 0, 19, 7,
];

/** Returns the `studyDays` documents of one device by path. */
export function createStudyDayDocuments(uid: string): Record<string, StudyDay> {
  const entries = DAILY_MINUTES.flatMap((minutes, elapsedDayCount) => {
    if (minutes === 0) return [];
    const date = getTaipeiDate(Date.now() - elapsedDayCount * DAY_MS);
    const streakDayCount = [...DAILY_MINUTES.slice(elapsedDayCount), 0].indexOf(0);
    const studyDay = {
      date,
      deviceId: 'phone',
      studySec: minutes * 60,
      streakDayCount,
      updatedAt: Date.now(),
    };
    return [[`users/${uid}/studyDays/${date}_phone`, studyDay] as const];
  });
  return Object.fromEntries(entries);
}
