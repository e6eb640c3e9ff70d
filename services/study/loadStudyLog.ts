import { z } from 'zod';

import { getStreakDayCount, type StudyDay } from '@/domain/progress/studyDay';
import { getTaipeiDate } from '@/domain/time/taipeiTime';
import type { ServerClock } from '@/services/clock/loadServerClock';
import { loadPersistedStore } from '@/services/storage/loadPersistedStore';
import type { ScopedStorage } from '@/services/storage/ScopedStorage';
import type { RecordWriter } from '@/services/sync/createRecordWriter';

const dayTotalSchema = z.object({
  date: z.string().default(''),
  studySec: z.number().default(0),
  streakDayCount: z.number().default(0),
});

export interface StudyLog {
  /** Adds to today's total of this device. `recentDays` are the user's latest study days, for the streak. */
  addStudyTime(studySec: number, recentDays: readonly StudyDay[]): void;
  /** Starts today's total again, after the user has deleted their study time. */
  resetTotal(): void;
}

interface StudyLogOptions {
  storage: ScopedStorage;
  deviceId: string;
  clock: ServerClock;
  records: RecordWriter;
}

export async function loadStudyLog({
  storage,
  deviceId,
  clock,
  records,
}: StudyLogOptions): Promise<StudyLog> {
  const dayTotal = await loadPersistedStore(storage, 'studyDayTotal', dayTotalSchema);

  return {
    addStudyTime(studySec, recentDays) {
      const now = clock.getTime();
      const date = getTaipeiDate(now);
      const previousTotal = dayTotal.getState();
      const total = {
        date,
        studySec: (previousTotal.date === date ? previousTotal.studySec : 0) + studySec,
        streakDayCount: getStreakDayCount([...recentDays, previousTotal, { date, streakDayCount: 1 }], now),
      };
      dayTotal.setState(total);
      records.saveRecord('studyDays', `${date}_${deviceId}`, { ...total, deviceId });
    },
    resetTotal: () => dayTotal.setState(dayTotalSchema.parse({})),
  };
}
