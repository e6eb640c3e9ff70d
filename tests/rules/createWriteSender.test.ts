import type { Firestore } from 'firebase/firestore';

import type { QueuedWrite } from '@/domain/sync/queuedWrite';
import { createWriteSender } from '@/services/database/createWriteSender';
import { setUpRules } from '@/tests/support/setUpRules';

const rules = setUpRules();
const TOKENS_PATH = 'users/owner/pushTokens';

function createTokenWrite(deviceId: string, platform = 'ios'): QueuedWrite {
  const data = { token: deviceId, platform, updatedAt: Date.now() };
  return { operation: 'merge', path: `${TOKENS_PATH}/${deviceId}`, data };
}

function sendTogether(writes: QueuedWrite[]) {
  const sendWrite = createWriteSender(rules.getClient('owner').firestore as unknown as Firestore);
  return Promise.allSettled(writes.map(sendWrite));
}

test('writes that are sent together are all stored', async () => {
  await sendTogether(Array.from({ length: 30 }, (_, index) => createTokenWrite(`device${index}`)));

  expect(await rules.listDocuments(TOKENS_PATH)).toHaveLength(30);
});

test('a refused write fails alone', async () => {
  const writes = [createTokenWrite('a'), createTokenWrite('b', 'web'), createTokenWrite('c')];

  expect(await sendTogether(writes)).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected', reason: { code: 'accessDenied' } },
    { status: 'fulfilled' },
  ]);
});
