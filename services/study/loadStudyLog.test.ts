import type { StudyDay } from '@/domain/progress/studyDay';
import { ScopedStorage } from '@/services/storage/ScopedStorage';
import { MemoryKeyValueStore } from '@/tests/support/MemoryKeyValueStore';

import { loadStudyLog } from './loadStudyLog';

const NOW = Date.parse('2027-01-13T12:00:00+08:00');
const TODAY = '2027-01-13';

function createDay(date: string, deviceId: string, streakDayCount = 12): StudyDay {
  return { date, deviceId, studySec: 60, streakDayCount, updatedAt: 0 };
}

/** Studies on the phone for 60 s, which extends a streak to 12 days, and then for 30 s. Returns the last write. */
async function studyTwice(latestDaysAtSecondWrite: StudyDay[] | undefined) {
  const saveRecord = jest.fn();
  const studyLog = await loadStudyLog({
    storage: new ScopedStorage(new MemoryKeyValueStore(), 'test/'),
    deviceId: 'phone',
    clock: { getTime: () => NOW },
    records: { saveRecord },
  });
  studyLog.addStudyTime(60, [createDay('2027-01-12', 'phone', 11)]);
  studyLog.addStudyTime(30, latestDaysAtSecondWrite);
  return saveRecord.mock.lastCall[2];
}

test.each([
  ["include this device's", [createDay(TODAY, 'phone')]],
  ['have not loaded', undefined],
  ["are all other devices' of today", [createDay(TODAY, 'tablet'), createDay(TODAY, 'laptop')]],
])("today's total and streak continue when the latest days %s", async (_description, latestDays) => {
  expect(await studyTwice(latestDays)).toMatchObject({ date: TODAY, studySec: 90, streakDayCount: 12 });
});

test.each([
  ['has not studied since', []],
  ['has studied since', [createDay(TODAY, 'tablet', 1)]],
])('study time stays deleted when the device that deleted it %s', async (_description, latestDays) => {
  expect(await studyTwice(latestDays)).toMatchObject({ studySec: 30, streakDayCount: 1 });
});
