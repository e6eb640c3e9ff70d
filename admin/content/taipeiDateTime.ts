import { getTaipeiDate, getTaipeiDateParts } from '@/domain/time/taipeiTime';

/** Returns the time in Taiwan as "YYYY-MM-DD HH:mm". */
export function formatTaipeiDateTime(timestamp: number): string {
  const { hour, minute } = getTaipeiDateParts(timestamp);
  return `${getTaipeiDate(timestamp)} ${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Reads the value of a datetime-local input as Taiwan time. Returns null if it is empty. */
export function parseTaipeiDateTime(inputValue: string): number | null {
  const timestamp = Date.parse(`${inputValue}:00+08:00`);
  return Number.isNaN(timestamp) ? null : timestamp;
}
