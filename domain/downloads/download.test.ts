import { DAY_MS } from '@/domain/time/duration';

import { hasOfflineAccess, hasRoomForDownload } from './download';

const verifiedAt = 100 * DAY_MS;

test.each([
  [199, false],
  [200, true],
])('with %i bytes free, room for a 100-byte file is %s', (freeBytes, expected) => {
  expect(hasRoomForDownload(freeBytes, 100)).toBe(expected);
});

test('offline access lasts until just before the seventh day ends', () => {
  expect(hasOfflineAccess({ verifiedAt, latestClockTime: verifiedAt }, verifiedAt + 7 * DAY_MS - 1)).toBe(
    true,
  );
});

test('offline access ends after seven days', () => {
  expect(hasOfflineAccess({ verifiedAt, latestClockTime: verifiedAt }, verifiedAt + 7 * DAY_MS)).toBe(false);
});

test('a clock set backwards requires verification', () => {
  expect(
    hasOfflineAccess({ verifiedAt, latestClockTime: verifiedAt + 3 * DAY_MS }, verifiedAt + DAY_MS),
  ).toBe(false);
});

test('there is no offline access before the first verification', () => {
  expect(hasOfflineAccess({ verifiedAt: null, latestClockTime: 0 }, 0)).toBe(false);
});
