import fc from 'fast-check';
import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand';

import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import { createFirestoreDatabase } from '@/services/database/createFirestoreDatabase';
import { setUpRules } from '@/tests/support/setUpRules';
import { SimulatedDevice } from '@/tests/support/SimulatedDevice';

const rules = setUpRules();

const ACTIONS = [
  'watch',
  'complete',
  'delete',
  'disconnect',
  'reconnect',
  'restart',
  'loseResponse',
] as const;
const stepArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  deviceIndex: fc.constantFrom(0, 1),
  lesson: fc.constantFrom('a', 'b'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const skewArbitrary = fc.integer({ min: -3 * DAY_MS, max: 3 * DAY_MS });

/** What the user did last to each lesson, in real time. A deleted lesson is absent. */
function getExpectedRecords(steps: Step[]) {
  const records = new Map<string, { positionSec: number; completed?: true }>();
  steps.forEach(({ action, lesson }, positionSec) => {
    if (action === 'watch') records.set(lesson, { ...records.get(lesson), positionSec });
    if (action === 'complete') records.set(lesson, { positionSec, completed: true });
    if (action === 'delete') records.delete(lesson);
  });
  return records;
}

async function runStep(
  device: SimulatedDevice,
  action: Step['action'],
  mediaId: string,
  positionSec: number,
) {
  if (action === 'watch' || action === 'complete') {
    const lesson = {
      mediaId,
      kind: 'lesson',
      issueId: 'issue',
      title: 'Title',
      thumbnailKey: 'key',
      durationSec: 100,
    };
    device.records.saveRecord('watchProgress', mediaId, {
      ...lesson,
      positionSec,
      playedSec: 0,
      playedRanges: [],
    });
  }
  if (action === 'complete') {
    device.records.saveFields('watchProgress', mediaId, { completed: true, completedAt: device.getTime() });
  }
  if (action === 'delete') device.records.deleteRecord('watchProgress', mediaId);
  if (action === 'disconnect' || action === 'reconnect') device.setOnline(action === 'reconnect');
  if (action === 'loseResponse') device.isNextResponseLost = true;
  if (action === 'restart') {
    device.kill();
    await device.start();
  }
  await device.flush();
}

test('two devices converge on the latest action, with no write lost and no record revived', async () => {
  // The test client is the SDK's compatibility wrapper, which the modular functions accept.
  const firestore = rules.getClient('owner').firestore as unknown as Firestore;
  const database = createFirestoreDatabase(
    firestore,
    createStore(() => ({ isOnline: true })),
  );
  let serverTime = Date.now() - HOUR_MS;
  let runIndex = 0;

  async function checkConvergence(steps: Step[], clockSkews: number[]) {
    const idPrefix = `run${runIndex++}-`;
    const devices = clockSkews.map(
      (clockSkewMs) =>
        new SimulatedDevice({ uid: 'owner', database, clockSkewMs, getServerTime: () => serverTime }),
    );
    for (const device of devices) await device.start();

    for (const [stepIndex, { action, deviceIndex, lesson }] of steps.entries()) {
      serverTime += SECOND_MS;
      await runStep(devices[deviceIndex]!, action, idPrefix + lesson, stepIndex);
    }
    for (const device of devices) {
      device.setOnline(true);
      while (device.pendingWriteCount > 0) await device.flush();
      device.kill();
    }

    for (const lesson of ['a', 'b']) {
      const expectedRecord = getExpectedRecords(steps).get(lesson);
      const storedRecord = await database.getDocument(`users/owner/watchProgress/${idPrefix}${lesson}`);
      expect(storedRecord).toEqual(expectedRecord ? expect.objectContaining(expectedRecord) : null);
    }
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 12, maxLength: 24 }),
      fc.tuple(skewArbitrary, skewArbitrary),
      checkConvergence,
    ),
    { seed: 20270110, numRuns: 30 },
  );
}, 180_000);
