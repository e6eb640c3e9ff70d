import { onSchedule, type ScheduleOptions } from 'firebase-functions/scheduler';

import { FUNCTIONS_REGION } from '@/domain/Callable';

/** Defines a function that runs on `options.schedule`, a cron expression in Taiwan time. */
export function createScheduledFunction(options: ScheduleOptions, handler: () => Promise<void>) {
  return onSchedule({ region: FUNCTIONS_REGION, timeZone: 'Asia/Taipei', ...options }, handler);
}
