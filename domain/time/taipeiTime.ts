import { DAY_MS, HOUR_MS } from './duration';

/** Taiwan has no daylight saving time, so a fixed offset is exact. */
const TAIPEI_OFFSET_MS = 8 * HOUR_MS;

export interface TaipeiDateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
  hour: number;
  minute: number;
  /** 0 for Monday to 6 for Sunday. */
  weekdayIndex: number;
}

export function getTaipeiDateParts(timestamp: number): TaipeiDateParts {
  const shiftedDate = new Date(timestamp + TAIPEI_OFFSET_MS);
  return {
    year: shiftedDate.getUTCFullYear(),
    month: shiftedDate.getUTCMonth() + 1,
    day: shiftedDate.getUTCDate(),
    hour: shiftedDate.getUTCHours(),
    minute: shiftedDate.getUTCMinutes(),
    weekdayIndex: (shiftedDate.getUTCDay() + 6) % 7,
  };
}

/** Returns the date in Taiwan as "YYYY-MM-DD". */
export function getTaipeiDate(timestamp: number): string {
  return new Date(timestamp + TAIPEI_OFFSET_MS).toISOString().slice(0, 10);
}

/** Returns the month in Taiwan as "YYYY-MM". */
export function getTaipeiMonth(timestamp: number): string {
  return getTaipeiDate(timestamp).slice(0, 7);
}

export function getTaipeiDayStart(timestamp: number): number {
  return Math.floor((timestamp + TAIPEI_OFFSET_MS) / DAY_MS) * DAY_MS - TAIPEI_OFFSET_MS;
}

/** Returns 00:00 on the Monday of the week that contains `timestamp`. */
export function getTaipeiWeekStart(timestamp: number): number {
  return getTaipeiDayStart(timestamp) - getTaipeiDateParts(timestamp).weekdayIndex * DAY_MS;
}

/** Returns 00:00 on the 1st of `month` ("YYYY-MM"). */
export function getTaipeiMonthStart(month: string): number {
  return Date.parse(`${month}-01T00:00:00+08:00`);
}
