import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import { type Role, setUpRules } from '@/tests/support/setUpRules';

const rules = setUpRules();
const OTHER_ROLES: Role[] = ['otherUser', 'nonSubscriber', 'editor', 'signedOut'];
const PATH = 'users/owner/gameResults/round-1';
const playedAt = Date.now() - HOUR_MS;
const result = {
  issueId: 'pingxi',
  issueTitle: 'Lights Over Pingxi',
  mode: 'matching',
  score: 8,
  wordCount: 10,
  playedAt,
  updatedAt: playedAt,
};

test('the owner saves a result', () => assertSucceeds(rules.getClient('owner').merge(PATH, result)));

test('a result still syncs after the subscription has ended', () =>
  assertSucceeds(rules.getClient('expiredUser').merge('users/expiredUser/gameResults/round-1', result)));

test('the owner lists the results', () =>
  assertSucceeds(rules.getClient('owner').list('users/owner/gameResults')));

test.each(OTHER_ROLES)('%s cannot save a result', (role) =>
  assertFails(rules.getClient(role).merge(PATH, result)),
);

test.each([
  ['an unknown field', { isPremium: true }],
  ['an unknown mode', { mode: 'racing' }],
  ['a negative score', { score: -1 }],
  ['a score above the word count', { score: 5, wordCount: 4 }],
  ['more than 10 words', { wordCount: 11 }],
  ['a time in the future', { playedAt: Date.now() + DAY_MS }],
])('refuses %s', (_description, changes) =>
  assertFails(rules.getClient('owner').merge(PATH, { ...result, ...changes })),
);

describe('an existing result', () => {
  beforeEach(() => rules.writeDocument(PATH, result));

  test('is deleted by its owner', () =>
    assertSucceeds(rules.getClient('owner').deleteWithMarker(PATH, Date.now())));

  test.each(OTHER_ROLES)('cannot be read by %s', (role) => assertFails(rules.getClient(role).get(PATH)));

  test.each(OTHER_ROLES)('cannot be deleted by %s', (role) =>
    assertFails(rules.getClient(role).deleteWithMarker(PATH, Date.now())),
  );
});
