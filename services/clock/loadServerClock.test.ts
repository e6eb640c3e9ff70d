import { HOUR_MS } from '@/domain/time/duration';
import type { FunctionsClient } from '@/services/functions/FunctionsClient';
import { createDeviceStorage } from '@/services/storage/ScopedStorage';
import { MemoryKeyValueStore } from '@/tests/support/MemoryKeyValueStore';

import { loadServerClock } from './loadServerClock';

test('a response that is handled after the app was suspended does not move the clock', async () => {
  let time = 0;
  const call = jest.fn(async () => {
    const response = { now: time };
    time += HOUR_MS;
    return response;
  });
  const clock = await loadServerClock(
    { call } as FunctionsClient,
    createDeviceStorage(new MemoryKeyValueStore()),
    { getTime: () => time, getMonotonicTime: () => 0 },
  );

  await expect(clock.synchronize()).rejects.toMatchObject({ code: 'timeout' });

  expect(clock.getTime()).toBe(HOUR_MS);
});
