import { renderHook } from '@testing-library/react-native';

import { formatClock, useFormatters } from './useFormatters';

/** 00:30 on 1 January 2027 in Taiwan, when the UTC date is still 31 December. */
const NEW_YEAR = Date.parse('2026-12-31T16:30:00Z');

const getFormatters = () => renderHook(useFormatters).result.current;

it('formats dates and times in Taiwan time', () => {
  const { formatDate, formatTime } = getFormatters();
  expect([formatDate(NEW_YEAR), formatTime(NEW_YEAR)]).toEqual(['2027 年 1 月 1 日', '00:30']);
});

it.each([
  ['2027-01-01T00:00:00+08:00', '今天'],
  ['2026-12-31T23:59:00+08:00', '昨天'],
  ['2026-12-30T12:00:00+08:00', '2026 年 12 月 30 日'],
  ['2027-02-09T12:00:00+08:00', '2 月 9 日'],
])('formats %s relative to the new year as %s', (date, expected) => {
  expect(getFormatters().formatRelativeDate(Date.parse(date), NEW_YEAR)).toBe(expected);
});

it('never rounds a short duration down to zero minutes', () => {
  expect(getFormatters().formatMinutes(5)).toBe('1 分鐘');
});

it.each([
  [188.9, '3:08'],
  [4704, '78:24'],
  [-1, '0:00'],
])('formats %d seconds as the clock %s', (durationSec, expected) => {
  expect(formatClock(durationSec)).toBe(expected);
});
