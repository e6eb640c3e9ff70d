import type { Firestore } from 'firebase/firestore';
import { createStore } from 'zustand';

import { AppError } from '@/domain/AppError';
import { createReviewCard } from '@/domain/review/createReviewCard';
import { getDueCutoff } from '@/domain/review/dueDates';
import { type ReviewCard, type ReviewCardDraft, reviewCardSchema } from '@/domain/review/reviewCard';
import { createCardReview } from '@/domain/review/reviewSession';
import { DAY_MS } from '@/domain/time/duration';
import { createFirestoreDatabase } from '@/services/database/createFirestoreDatabase';
import { createCardWriter } from '@/services/review/createCardWriter';
import { keepRefusedCardWrite } from '@/services/review/keepRefusedCardWrite';
import { createUserStorage } from '@/services/storage/ScopedStorage';
import { createRecordWriter } from '@/services/sync/createRecordWriter';
import { PendingWrites } from '@/services/sync/PendingWrites';
import { WriteQueue } from '@/services/sync/WriteQueue';
import { MemoryKeyValueStore } from '@/tests/support/MemoryKeyValueStore';
import { createCardDocuments, EXAM_ITEM_CONTENT } from '@/tests/support/reviewFixtures';
import { setUpRules } from '@/tests/support/setUpRules';

const rules = setUpRules();
const uid = 'owner';
const now = Date.now();
const draft: ReviewCardDraft = {
  content: EXAM_ITEM_CONTENT,
  sentence: null,
  source: { type: 'testAttempt', attemptId: 'attempt-1' },
  sourceTitle: 'Quiz',
};
const learnedAt = now - 3 * DAY_MS;
const learnedCard = createCardReview(createReviewCard(draft, learnedAt), 'easy', learnedAt).nextCard;
/** What a device that does not know of `learnedCard` shows after adding `draft`. */
const addedCard = createReviewCard(draft, now);

const rateAsGood = (card: ReviewCard) => createCardReview(card, 'good', now).nextCard;

/** Starts an offline device with an empty cache, while the server holds `learnedCard`. */
async function startDevice() {
  await rules.writeDocuments(createCardDocuments(uid, [learnedCard]));
  const connectivity = createStore(() => ({ isOnline: false }));
  // The test client is the SDK's compatibility wrapper, which the modular functions accept.
  const firestore = rules.getClient(uid).firestore as unknown as Firestore;
  const database = createFirestoreDatabase(
    firestore,
    createStore(() => ({ isOnline: true })),
  );
  const clock = { getTime: () => now, synchronize: async () => undefined };
  const writeQueue = new WriteQueue({
    pendingWrites: await PendingWrites.load(createUserStorage(new MemoryKeyValueStore(), uid)),
    database,
    connectivity,
    clock,
    onAccepted: () => undefined,
    onRejected: (write) => keepRefusedCardWrite(write, database, now),
  });

  /** Sends every write, and returns the server's card. */
  async function synchronize(): Promise<ReviewCard | null> {
    connectivity.setState({ isOnline: true });
    while (writeQueue.store.getState().writes.length > 0) await writeQueue.flush();
    connectivity.setState({ isOnline: false });
    return reviewCardSchema
      .nullable()
      .parse(await database.getDocument(`users/${uid}/reviewCards/${addedCard.id}`));
  }

  const records = createRecordWriter(uid, writeQueue, clock);
  return { ...createCardWriter({ uid, clock, records, writeQueue }), database, synchronize };
}

test('adding an existing card makes it due today and keeps its history', async () => {
  const device = await startDevice();
  device.addCards([draft]);
  expect(await device.synchronize()).toMatchObject({ dueAt: now, schedule: learnedCard.schedule });
});

test('adding an exam item again takes its current key', async () => {
  const device = await startDevice();
  device.addCards([{ ...draft, content: { ...EXAM_ITEM_CONTENT, answerIndexes: [3] } }]);
  expect(await device.synchronize()).toMatchObject({ content: { answerIndexes: [3] } });
});

test('an offline rating of a card that was added again continues the stored history', async () => {
  const device = await startDevice();
  device.addCards([draft]);
  device.saveTiming(rateAsGood(addedCard));
  expect(await device.synchronize()).toEqual({ ...rateAsGood(learnedCard), updatedAt: now });
});

test('a rating that follows the sync of the added card continues the stored history', async () => {
  const device = await startDevice();
  device.addCards([draft]);
  await device.synchronize();
  device.saveTiming(rateAsGood(addedCard));
  expect(await device.synchronize()).toMatchObject({ schedule: rateAsGood(learnedCard).schedule });
});

test('a rating survives a connection that is lost during the merge', async () => {
  const device = await startDevice();
  jest.spyOn(device.database, 'getDocument').mockRejectedValueOnce(new AppError('offline', 'Unreachable.'));
  device.addCards([draft]);
  device.saveTiming(rateAsGood(addedCard));
  expect(await device.synchronize()).toMatchObject({ schedule: { reviewCount: 2 } });
});

test('a rating that is sent twice counts once', async () => {
  const device = await startDevice();
  device.saveTiming(rateAsGood(addedCard));
  await device.synchronize();
  device.saveTiming(rateAsGood(addedCard));
  expect(await device.synchronize()).toMatchObject({ schedule: { reviewCount: 2 } });
});

test('adding a card keeps its unsent rating', async () => {
  const device = await startDevice();
  device.saveTiming(rateAsGood(learnedCard));
  device.addCards([draft]);
  const card = await device.synchronize();
  expect(card?.schedule.reviewCount).toBe(2);
  expect(card?.dueAt).toBeLessThan(getDueCutoff(now));
});

test('a rating does not bring back a card that another device deleted', async () => {
  const device = await startDevice();
  await rules.getClient(uid).deleteWithMarker(`users/${uid}/reviewCards/${learnedCard.id}`, now - 1);
  device.saveTiming(rateAsGood(learnedCard));
  expect(await device.synchronize()).toBeNull();
});
