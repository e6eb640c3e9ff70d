import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { where } from 'firebase/firestore';

import type { Attempt } from '@/domain/exams/attempt';
import { getAnswerKeyPath, getContentPath, getPaperPath } from '@/domain/exams/paper';
import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import { buildAttempt, buildPaper } from '@/tests/support/examFixtures';
import { setUpRules } from '@/tests/support/setUpRules';

const rules = setUpRules();
const PAPER_PATH = getPaperPath('paper-1');
const CONTENT_PATH = getContentPath('paper-1', 'v1');
const KEY_PATH = getAnswerKeyPath('paper-1', 'v1');
const ATTEMPT_PATH = 'users/owner/testAttempts/attempt-1';

function writePaper(isPublished = true) {
  const { paper, content, answerKey } = buildPaper();
  return rules.writeDocuments({
    [PAPER_PATH]: { ...paper, isPublished },
    [CONTENT_PATH]: { ...content, isPublished: true },
    [KEY_PATH]: { ...answerKey, isPublished: true },
  });
}

function writeAttempt(overrides: Partial<Attempt> = {}) {
  return rules.writeDocument(
    ATTEMPT_PATH,
    buildAttempt({ userId: 'owner', startedAt: Date.now(), ...overrides }),
  );
}

function mergeAsOwner(data: Record<string, unknown>) {
  return rules.getClient('owner').merge(ATTEMPT_PATH, data);
}

describe('papers', () => {
  test('a non-subscriber can list published papers', async () => {
    await writePaper();
    await assertSucceeds(
      rules.getClient('nonSubscriber').list('examPapers', where('isPublished', '==', true)),
    );
  });

  test('a signed-out client cannot read a paper', async () => {
    await writePaper();
    await assertFails(rules.getClient('signedOut').get(PAPER_PATH));
  });

  test('a subscriber can read the questions', async () => {
    await writePaper();
    await assertSucceeds(rules.getClient('owner').get(CONTENT_PATH));
  });

  test.each(['nonSubscriber', 'expiredUser', 'signedOut'] as const)(
    '%s cannot read the questions',
    async (role) => {
      await writePaper();
      await assertFails(rules.getClient(role).get(CONTENT_PATH));
    },
  );

  test.each([PAPER_PATH, CONTENT_PATH])('%s is hidden while the paper is unpublished', async (path) => {
    await writePaper(false);
    await assertFails(rules.getClient('owner').get(path));
  });

  test.each(['owner', 'editor', 'signedOut'] as const)('%s cannot read an answer key', async (role) => {
    await writePaper();
    await assertFails(rules.getClient(role).get(KEY_PATH));
    await assertFails(rules.getClient(role).list('answerKeys', where('isPublished', '==', true)));
  });

  test.each([PAPER_PATH, CONTENT_PATH, KEY_PATH])('not even an editor can write %s', async (path) => {
    await writePaper();
    await assertFails(rules.getClient('editor').merge(path, { title: 'Changed' }));
  });
});

describe('attempts', () => {
  test('the owner can write answers and flags', async () => {
    await writeAttempt();
    await assertSucceeds(mergeAsOwner({ answers: { q1: 1, q4: [0, 2], q5: 'six' }, flags: ['q2'] }));
  });

  test('each answer is a field of its own', async () => {
    await writeAttempt({ answers: { q1: 1 } });
    await mergeAsOwner({ answers: { q2: 0 } });
    expect(await rules.readDocument(ATTEMPT_PATH)).toMatchObject({ answers: { q1: 1, q2: 0 } });
  });

  test('practice accepts answers at any time', async () => {
    await writeAttempt({ sectionIndex: 0, startedAt: Date.now() - 100 * HOUR_MS });
    await assertSucceeds(mergeAsOwner({ answers: { q1: 1 } }));
  });

  test('an answer just after the deadline is accepted', async () => {
    await writeAttempt({ deadlineAt: Date.now() - SECOND_MS });
    await assertSucceeds(mergeAsOwner({ answers: { q1: 1 } }));
  });

  test('an answer after the grace period is refused', async () => {
    await writeAttempt({ deadlineAt: Date.now() - 31 * SECOND_MS });
    await assertFails(mergeAsOwner({ answers: { q1: 1 } }));
  });

  test.each(['submitted', 'expired'] as const)('a %s attempt accepts no answer', async (status) => {
    await writeAttempt({ status });
    await assertFails(mergeAsOwner({ answers: { q1: 1 } }));
  });

  test.each([
    ['a later deadline', { deadlineAt: Date.now() + HOUR_MS }],
    ['no deadline', { deadlineAt: null }],
    ['points', { points: 12 }],
    ['a section score', { scoreBySection: { Reading: { correct: 4, total: 4 } } }],
    ['a status', { status: 'submitted' }],
    ['another version', { paperVersion: 'v2' }],
    ['more items', { itemIds: ['q99'] }],
    ['an answer to an unknown item', { answers: { q99: 1 } }],
    ['answers that are not a map', { answers: 'B' }],
    ['a flag on an unknown item', { flags: ['q99'] }],
    ['more flags than items', { flags: Array(8).fill('q1') }],
  ])('the owner cannot write %s', async (_description, data) => {
    await writeAttempt();
    await assertFails(mergeAsOwner(data));
  });

  test('the owner cannot create an attempt', async () => {
    await assertFails(mergeAsOwner(buildAttempt({ userId: 'owner', startedAt: Date.now() })));
  });

  test('the owner can read and delete an attempt', async () => {
    await writeAttempt();
    await assertSucceeds(rules.getClient('owner').get(ATTEMPT_PATH));
    await assertSucceeds(rules.getClient('owner').deleteWithMarker(ATTEMPT_PATH));
  });

  test.each(['otherUser', 'editor', 'signedOut'] as const)(
    '%s has no access to the attempt',
    async (role) => {
      await writeAttempt();
      const client = rules.getClient(role);
      await assertFails(client.get(ATTEMPT_PATH));
      await assertFails(client.merge(ATTEMPT_PATH, { answers: { q1: 1 } }));
      await assertFails(client.delete(ATTEMPT_PATH));
    },
  );
});
