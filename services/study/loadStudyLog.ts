import { z } from 'zod';

import { getStreakDayCount, isStudyDayDeleted, type StudyDay } from '@/domain/progress/studyDay';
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
  /** Adds to today's total of this device. `latestDays` are the user's newest study days, if they have loaded. */
  addStudyTime(studySec: number, latestDays: readonly StudyDay[] | undefined): void;
  /** Starts today's total again, after the user has deleted their study time. */
  resetTotal(): void;
}

interface StudyLogOptions {
  storage: ScopedStorage;
  deviceId: string;
  clock: Pick<ServerClock, 'getTime'>;
  records: Pick<RecordWriter, 'saveRecord'>;
}

export async function loadStudyLog({
  storage,
  deviceId,
  clock,
  records,
}: StudyLogOptions): Promise<StudyLog> {
  const dayTotal = await loadPersistedStore(storage, 'studyDayTotal', dayTotalSchema);

  const resetTotal = () => dayTotal.setState(dayTotalSchema.parse({}));

  return {
    addStudyTime(studySec, latestDays) {
      // Time and a streak that the user deleted on another device must not return with this write.
      if (latestDays && isStudyDayDeleted({ ...dayTotal.getState(), deviceId }, latestDays)) resetTotal();

      const now = clock.getTime();
      const date = getTaipeiDate(now);
      const previousTotal = dayTotal.getState();
      const total = {
        date,
        studySec: (previousTotal.date === date ? previousTotal.studySec : 0) + studySec,
        streakDayCount: getStreakDayCount(
          [...(latestDays ?? []), previousTotal, { date, streakDayCount: 1 }],
          now,
        ),
      };
      dayTotal.setState(total);
      records.saveRecord('studyDays', `${date}_${deviceId}`, { ...total, deviceId });
    },
    resetTotal,
  };
}
