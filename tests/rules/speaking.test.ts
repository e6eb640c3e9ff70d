import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { setUpRules } from '@/tests/support/setUpRules';
import { createSpeakingSession } from '@/tests/support/speakingFixtures';

const rules = setUpRules();
const SESSION_PATH = 'users/owner/speakingSessions/session-1';

beforeEach(() => rules.writeDocument(SESSION_PATH, createSpeakingSession()));

test('the owner can read a session', async () => {
  await assertSucceeds(rules.getClient('owner').get(SESSION_PATH));
});

test.each(['expiredUser', 'nonSubscriber'] as const)('%s can list their own sessions', async (role) => {
  await assertSucceeds(rules.getClient(role).list(`users/${role}/speakingSessions`));
});

test.each(['otherUser', 'editor', 'signedOut'] as const)('%s cannot read the session', async (role) => {
  await assertFails(rules.getClient(role).get(SESSION_PATH));
});

test('the owner cannot create a session', async () => {
  const session = createSpeakingSession({ id: 'forged' });
  await assertFails(rules.getClient('owner').merge('users/owner/speakingSessions/forged', session));
});

test('the owner cannot change a score', async () => {
  await assertFails(rules.getClient('owner').merge(SESSION_PATH, { overallScore: 100 }));
});

test('the owner cannot delete a session and leave its audio', async () => {
  await assertFails(rules.getClient('owner').delete(SESSION_PATH));
});

test('the owner cannot unlock a mode', async () => {
  const changes = { speakingPassCounts: { word: 3 }, updatedAt: Date.now() };
  await assertFails(rules.getClient('owner').merge('users/owner', changes));
});
