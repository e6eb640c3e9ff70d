import { getStreakDayCount, getWeekMinutes } from './studyDay';

const WEDNESDAY_NOON = Date.parse('2027-01-13T12:00:00+08:00');

describe('getStreakDayCount', () => {
  test("keeps yesterday's streak until today ends", () => {
    expect(getStreakDayCount([{ date: '2027-01-12', streakDayCount: 40 }], WEDNESDAY_NOON)).toBe(40);
  });

  test('is 0 after a day without study', () => {
    expect(getStreakDayCount([{ date: '2027-01-11', streakDayCount: 40 }], WEDNESDAY_NOON)).toBe(0);
  });

  test("joins a day stored offline to another device's earlier days", () => {
    const studyDays = [
      { date: '2027-01-13', streakDayCount: 1 },
      { date: '2027-01-12', streakDayCount: 40 },
    ];
    expect(getStreakDayCount(studyDays, WEDNESDAY_NOON)).toBe(41);
  });

  test('starts a new day at midnight in Taiwan', () => {
    const studyDays = [{ date: '2027-01-11', streakDayCount: 3 }];
    expect(getStreakDayCount(studyDays, Date.parse('2027-01-12T16:00:00Z'))).toBe(0);
  });
});

describe('getWeekMinutes', () => {
  test('sums the devices of one day', () => {
    const studyDays = [
      { date: '2027-01-12', studySec: 90 },
      { date: '2027-01-12', studySec: 150 },
    ];
    expect(getWeekMinutes(studyDays, WEDNESDAY_NOON)).toEqual([0, 4, 0, 0, 0, 0, 0]);
  });

  test('leaves out the Sunday before', () => {
    expect(getWeekMinutes([{ date: '2027-01-10', studySec: 600 }], WEDNESDAY_NOON)).toEqual(Array(7).fill(0));
  });
});
