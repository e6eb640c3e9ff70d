import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { HOUR_MS } from '@/domain/time/duration';
import { setUpRules, type Role } from '@/tests/support/setUpRules';

const rules = setUpRules();
const OTHER_ROLES: Role[] = ['otherUser', 'nonSubscriber', 'editor', 'signedOut'];

function changeProfile(changes: object, role: Role = 'owner') {
  return rules.getClient(role).merge('users/owner', { updatedAt: Date.now(), ...changes });
}

describe('a profile', () => {
  it('is read by its owner', () => assertSucceeds(rules.getClient('owner').get('users/owner')));

  it.each(OTHER_ROLES)('is not read by %s', (role) => assertFails(rules.getClient(role).get('users/owner')));

  it('is read as absent by a signed-out device once it is deleted', async () => {
    await rules.deleteDocument('users/owner');

    expect((await rules.getClient('signedOut').get('users/owner')).exists()).toBe(false);
  });

  it('is not listed', () => assertFails(rules.getClient('owner').list('users')));

  it("takes its owner's preferences", () =>
    assertSucceeds(changeProfile({ level: 'upper', goal: 'exam', language: 'en', reminderTime: '07:30' })));

  it("takes a non-subscriber's own preferences", () =>
    assertSucceeds(
      rules
        .getClient('nonSubscriber')
        .merge('users/nonSubscriber', { level: 'upper', updatedAt: Date.now() }),
    ));

  it.each(OTHER_ROLES)('is not changed by %s', (role) =>
    assertFails(changeProfile({ level: 'upper' }, role)),
  );

  it.each([
    { trialUsed: true },
    { authSubject: 'otherUser' },
    { createdAt: 1 },
    { speakingPassCounts: { word: 3 } },
    { recentErrorCategories: [] },
    { storeAccountToken: 'chosen' },
    { editor: true },
  ])("refuses the server's field in %j", (changes) => assertFails(changeProfile(changes)));

  it.each([
    { level: 'expert' },
    { goal: 3 },
    { language: 'fr' },
    { notifyNewIssue: 'yes' },
    { notifyReminder: null },
    { reminderTime: '24:00' },
  ])('refuses the invalid value in %j', (changes) => assertFails(changeProfile(changes)));

  it('refuses a change older than the stored one', async () => {
    await changeProfile({ level: 'upper' });

    await assertFails(changeProfile({ level: 'beginner', updatedAt: Date.now() - HOUR_MS }));
  });

  it('is not created by the client', async () => {
    await rules.deleteDocument('users/owner');

    await assertFails(changeProfile({ level: 'upper' }));
  });

  it('is not deleted by the client', () => assertFails(rules.getClient('owner').delete('users/owner')));
});

describe.each(['subscriptions/owner', 'users/owner/aiUsage/2027-01-10'])('%s', (path) => {
  beforeEach(() => rules.writeDocument(path, { count: 1 }));

  it('is read by its owner', () => assertSucceeds(rules.getClient('owner').get(path)));

  it.each(OTHER_ROLES)('is not read by %s', (role) => assertFails(rules.getClient(role).get(path)));

  it.each<Role>(['owner', ...OTHER_ROLES])('is not changed by %s', (role) =>
    assertFails(rules.getClient(role).merge(path, { count: 0 })),
  );

  it('is not deleted by its owner', () => assertFails(rules.getClient('owner').deleteWithMarker(path)));
});

describe("a non-subscriber's subscription", () => {
  it('is read as absent', async () => {
    const snapshot = await rules.getClient('nonSubscriber').get('subscriptions/nonSubscriber');

    expect(snapshot.exists()).toBe(false);
  });

  it('is not created by the client', () =>
    assertFails(
      rules
        .getClient('nonSubscriber')
        .merge('subscriptions/nonSubscriber', { accessEndsAt: Date.now() + HOUR_MS }),
    ));
});

describe.each(['purchases/one', 'issueAnnouncements/one', 'users/owner/unknown/one'])('%s', (path) => {
  beforeEach(() => rules.writeDocument(path, { userId: 'owner' }));

  it('is not read by a client', () => assertFails(rules.getClient('owner').get(path)));

  it('is not written by a client', () =>
    assertFails(rules.getClient('owner').merge(path, { userId: 'owner' })));
});
