import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDate, getTaipeiDateParts, getTaipeiWeekStart } from '@/domain/time/taipeiTime';

import type { StudyDay } from './studyDay';

export const CALENDAR_WEEK_COUNT = 5;

export interface CalendarDay {
  dayOfMonth: number;
  isStudied: boolean;
  isToday: boolean;
}

function getCalendarStart(now: number): number {
  return getTaipeiWeekStart(now) - (CALENDAR_WEEK_COUNT - 1) * 7 * DAY_MS;
}

/** Returns the calendar's first day as "YYYY-MM-DD". */
export function getCalendarStartDate(now: number): string {
  return getTaipeiDate(getCalendarStart(now));
}

/** Returns the weeks up to the current one, oldest first, each from Monday to Sunday. */
export function getCalendarWeeks(studyDays: readonly Pick<StudyDay, 'date'>[], now: number): CalendarDay[][] {
  const studiedDates = new Set(studyDays.map(({ date }) => date));
  return Array.from({ length: CALENDAR_WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: 7 }, (_, dayIndex) => {
      const dayStart = getCalendarStart(now) + (weekIndex * 7 + dayIndex) * DAY_MS;
      const date = getTaipeiDate(dayStart);
      return {
        dayOfMonth: getTaipeiDateParts(dayStart).day,
        isStudied: studiedDates.has(date),
        isToday: date === getTaipeiDate(now),
      };
    }),
  );
}
