import { DAY_MS } from '@/domain/time/duration';
import { getTaipeiDayStart } from '@/domain/time/taipeiTime';

/** Returns the next midnight in Taiwan. A card is due when its `dueAt` is earlier. */
export function getDueCutoff(now: number): number {
  return getTaipeiDayStart(now) + DAY_MS;
}

/** Returns the number of calendar days from `now` to `dueAt`: 0 for a card that is due or overdue. */
export function countDaysUntilDue(dueAt: number, now: number): number {
  return Math.max(0, (getTaipeiDayStart(dueAt) - getTaipeiDayStart(now)) / DAY_MS);
}
