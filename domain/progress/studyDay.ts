import { z } from 'zod';

import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDate, getTaipeiWeekStart } from '@/domain/time/taipeiTime';
import { timestampSchema } from '@/domain/time/timestampFields';

/** `users/{uid}/studyDays/{date}_{deviceId}`: one device's study time on one day in Taiwan. */
export const studyDaySchema = z.object({
  date: z.iso.date(),
  deviceId: z.string(),
  studySec: z.number().int(),
  /** The streak up to and including `date`, so that a long streak is read from a few documents. */
  streakDayCount: z.number().int(),
  updatedAt: timestampSchema,
});
export type StudyDay = z.infer<typeof studyDaySchema>;

/** Enough documents to continue the streak: today's and yesterday's, or two devices' for one of them. */
export const LATEST_STUDY_DAY_COUNT = 2;

type StreakRecord = Pick<StudyDay, 'date' | 'streakDayCount'>;

/** Returns the number of consecutive study days that end on the day of `timestamp`. */
function getStreakEndingOn(studyDays: readonly StreakRecord[], timestamp: number): number {
  const date = getTaipeiDate(timestamp);
  const storedCounts = studyDays.filter((day) => day.date === date).map((day) => day.streakDayCount);
  if (storedCounts.length === 0) return 0;
  // A device that was offline stored a count without knowing the other devices' days.
  return Math.max(...storedCounts, getStreakEndingOn(studyDays, timestamp - DAY_MS) + 1);
}

/** Returns the current streak. It is not broken until today ends without study. */
export function getStreakDayCount(studyDays: readonly StreakRecord[], now: number): number {
  return getStreakEndingOn(studyDays, now) || getStreakEndingOn(studyDays, now - DAY_MS);
}

/** Returns the study minutes of each day of the current week, from Monday, summed over devices. */
export function getWeekMinutes(
  studyDays: readonly Pick<StudyDay, 'date' | 'studySec'>[],
  now: number,
): number[] {
  const weekStart = getTaipeiWeekStart(now);
  return Array.from({ length: 7 }, (_, dayIndex) => {
    const date = getTaipeiDate(weekStart + dayIndex * DAY_MS);
    const totalSec = studyDays.filter((day) => day.date === date).reduce((sum, day) => sum + day.studySec, 0);
    return Math.ceil(totalSec / 60);
  });
}

/** Returns true if `latestDays`, the newest documents by date, would include `writtenDay` had it not been deleted. */
export function isStudyDayDeleted(
  writtenDay: Pick<StudyDay, 'date' | 'deviceId'>,
  latestDays: readonly StudyDay[],
): boolean {
  const isListed = latestDays.some(
    (day) => day.date === writtenDay.date && day.deviceId === writtenDay.deviceId,
  );
  const isInRange =
    latestDays.length < LATEST_STUDY_DAY_COUNT || latestDays.some((day) => day.date < writtenDay.date);
  return isInRange && !isListed;
}
