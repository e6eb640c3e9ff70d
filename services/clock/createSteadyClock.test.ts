import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';

import { createSteadyClock } from './createSteadyClock';

/** `deviceErrorMs` is how far the device clock is from the server's, until it is synchronized. */
function createClocks() {
  const state = { serverTime: 0, monotonicTime: 0, deviceErrorMs: 0 };
  const serverClock = {
    getTime: () => state.serverTime + state.deviceErrorMs,
    async synchronize() {
      state.deviceErrorMs = 0;
    },
  };
  return { state, clock: createSteadyClock(serverClock, () => state.monotonicTime) };
}

test.each([HOUR_MS, -HOUR_MS])('a change of the device clock by %d ms does not move it', (deviceErrorMs) => {
  const { state, clock } = createClocks();
  Object.assign(state, { serverTime: MINUTE_MS, monotonicTime: MINUTE_MS, deviceErrorMs });
  expect(clock.getTime()).toBe(MINUTE_MS);
});

test('time that the device slept counts', () => {
  const { state, clock } = createClocks();
  state.serverTime = HOUR_MS;
  clock.addSleepTime();
  expect(clock.getTime()).toBe(HOUR_MS);
});

test('setting the device clock back in the background gains no time', () => {
  const { state, clock } = createClocks();
  Object.assign(state, { serverTime: MINUTE_MS, monotonicTime: MINUTE_MS, deviceErrorMs: -HOUR_MS });
  clock.addSleepTime();
  expect(clock.getTime()).toBe(MINUTE_MS);
});

test('the server undoes a forward change that was taken for sleep', async () => {
  const { state, clock } = createClocks();
  state.deviceErrorMs = HOUR_MS;
  clock.addSleepTime();
  await clock.synchronize();
  expect(clock.getTime()).toBe(0);
});
