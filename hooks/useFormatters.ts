import { useMemo } from 'react';

import { timeDictionary } from '@/constants/i18n/time';
import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDateParts, getTaipeiDayStart, getTaipeiMonthStart } from '@/domain/time/taipeiTime';

import { useDictionary } from './useDictionary';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats a playback position or a countdown as "3:08". Minutes are not carried into hours. */
export function formatClock(durationSec: number): string {
  const wholeSec = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSec / 60)}:${padTwoDigits(wholeSec % 60)}`;
}

function createFormatters(strings: (typeof timeDictionary)['en']) {
  function formatMonthDay(timestamp: number): string {
    const { month, day } = getTaipeiDateParts(timestamp);
    return strings.monthDay(month, day);
  }

  function formatDate(timestamp: number): string {
    const { year, month, day } = getTaipeiDateParts(timestamp);
    return strings.fullDate(year, month, day);
  }

  function formatRelativeDate(timestamp: number, now: number): string {
    const elapsedDayCount = (getTaipeiDayStart(now) - getTaipeiDayStart(timestamp)) / DAY_MS;
    if (elapsedDayCount === 0) return strings.today;
    if (elapsedDayCount === 1) return strings.yesterday;
    const isSameYear = getTaipeiDateParts(timestamp).year === getTaipeiDateParts(now).year;
    return isSameYear ? formatMonthDay(timestamp) : formatDate(timestamp);
  }

  function formatTime(timestamp: number): string {
    const { hour, minute } = getTaipeiDateParts(timestamp);
    return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
  }

  /** `yearMonth` is "YYYY-MM". */
  function formatMonth(yearMonth: string): string {
    const { year, month } = getTaipeiDateParts(getTaipeiMonthStart(yearMonth));
    return strings.yearMonth(year, month);
  }

  /** Rounds to whole minutes, and to at least one unless `durationSec` is 0. */
  function formatMinutes(durationSec: number): string {
    return strings.minutes(durationSec > 0 ? Math.max(1, Math.round(durationSec / 60)) : 0);
  }

  return { formatMonthDay, formatDate, formatRelativeDate, formatTime, formatMonth, formatMinutes };
}

/** Returns date and duration formatters for the user's language. Dates are in Taiwan time. */
export function useFormatters() {
  const strings = useDictionary(timeDictionary);
  return useMemo(() => createFormatters(strings), [strings]);
}
