import { getCalendarStartDate, getCalendarWeeks } from './studyCalendar';

/** A Wednesday in Taiwan, and still Tuesday in UTC. */
const NOW = Date.parse('2027-01-13T00:30:00+08:00');

test('the calendar starts on the Monday four weeks before the current week', () => {
  expect(getCalendarStartDate(NOW)).toBe('2026-12-14');
});

test('a week runs from Monday across the end of a month', () => {
  const week = getCalendarWeeks([], NOW)[2];

  expect(week?.map((day) => day.dayOfMonth)).toEqual([28, 29, 30, 31, 1, 2, 3]);
});

test('today is the date in Taiwan', () => {
  const days = getCalendarWeeks([], NOW).flat();

  expect(days.filter((day) => day.isToday).map((day) => day.dayOfMonth)).toEqual([13]);
});

test('a day of study on two devices is marked once', () => {
  const days = getCalendarWeeks([{ date: '2027-01-05' }, { date: '2027-01-05' }], NOW).flat();

  expect(days.filter((day) => day.isStudied).map((day) => day.dayOfMonth)).toEqual([5]);
});
