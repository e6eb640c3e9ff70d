import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';

import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { setUpRules, type Role } from '@/tests/support/setUpRules';

const rules = setUpRules();
const OTHER_ROLES: Role[] = ['otherUser', 'nonSubscriber', 'signedOut'];
const updatedAt = Date.now() - HOUR_MS;

const PROGRESS_PATH = 'users/owner/watchProgress/lesson-1';
const position = {
  mediaId: 'lesson-1',
  kind: 'lesson',
  issueId: 'issue-1',
  title: 'Night Markets',
  thumbnailKey: 'covers/issues/issue-1/thumbnail.webp',
  durationSec: 100,
  positionSec: 30,
  playedSec: 30,
  updatedAt,
};

describe.each([
  {
    collection: 'watchProgress',
    recordId: 'lesson-1',
    record: position,
    invalidChanges: [{ positionSec: -1 }, { mediaId: 'other' }, { title: 'x'.repeat(301) }, { kind: 'film' }],
  },
  {
    collection: 'studyDays',
    recordId: '2027-01-10_phone',
    record: { date: '2027-01-10', deviceId: 'phone', studySec: 600, streakDayCount: 2, updatedAt },
    invalidChanges: [{ studySec: 86_401 }, { deviceId: 'tablet' }, { streakDayCount: 1.5 }],
  },
  {
    collection: 'pushTokens',
    recordId: 'phone',
    record: { token: 'dQw4:APA91b-x_Z', platform: 'android', language: 'zh-TW', updatedAt },
    invalidChanges: [
      { platform: 'web' },
      { language: 'fr' },
      { token: '' },
      { token: 'a/b' },
      { announcedMonth: '2027-01' },
    ],
  },
])('$collection', ({ collection, recordId, record, invalidChanges }) => {
  const path = `users/owner/${collection}/${recordId}`;
  const writeRecord = (changes: object = {}) =>
    rules.getClient('owner').merge(path, { ...record, ...changes });

  it('is written by its owner', () => assertSucceeds(writeRecord()));

  it('is written by an owner without a subscription', () =>
    assertSucceeds(
      rules.getClient('nonSubscriber').merge(`users/nonSubscriber/${collection}/${recordId}`, record),
    ));

  it('is listed by its owner', () =>
    assertSucceeds(rules.getClient('owner').list(`users/owner/${collection}`)));

  it.each(OTHER_ROLES)('is not read by %s', (role) => assertFails(rules.getClient(role).get(path)));

  it.each(OTHER_ROLES)('is not written by %s', (role) =>
    assertFails(rules.getClient(role).merge(path, record)),
  );

  it.each(OTHER_ROLES)('is not deleted by %s', (role) => assertFails(rules.getClient(role).delete(path)));

  it.each([...invalidChanges, { unknownField: 1 }])('refuses invalid change %#', (changes) =>
    assertFails(writeRecord(changes)),
  );

  it('accepts a retry of the same write', async () => {
    await writeRecord();

    await assertSucceeds(writeRecord());
  });

  it('refuses a write older than the stored one', async () => {
    await writeRecord();

    await assertFails(writeRecord({ updatedAt: updatedAt - 1 }));
  });

  it('refuses a write from the far future', () =>
    assertFails(writeRecord({ updatedAt: Date.now() + HOUR_MS })));

  it('refuses a write once the profile is deleted', async () => {
    await rules.deleteDocument('users/owner');

    await assertFails(writeRecord());
  });

  it('is not revived by a write that is no newer than its deletion', async () => {
    await writeRecord();
    await rules.getClient('owner').deleteWithMarker(path, updatedAt);

    await assertFails(writeRecord());
  });

  it('is not revived after its whole collection was deleted', async () => {
    await rules.writeDocument(`users/owner/deletions/${collection}`, { deletedAt: updatedAt });

    await assertFails(writeRecord());
  });

  it('is created again by a write newer than its deletion', async () => {
    await rules.getClient('owner').deleteWithMarker(path, updatedAt);

    await assertSucceeds(writeRecord({ updatedAt: updatedAt + 1 }));
  });
});

it('accepts a push token without a language', () =>
  assertSucceeds(
    rules
      .getClient('owner')
      .merge('users/owner/pushTokens/phone', { token: 'abc', platform: 'ios', updatedAt }),
  ));

describe('deleting a record', () => {
  beforeEach(() => rules.writeDocument(PROGRESS_PATH, position));

  it('is refused without a marker', () => assertFails(rules.getClient('owner').delete(PROGRESS_PATH)));

  it('is refused if the record has changed since', () =>
    assertFails(rules.getClient('owner').deleteWithMarker(PROGRESS_PATH, updatedAt - 1)));

  it('needs no marker for a push token', async () => {
    await rules.writeDocument('users/owner/pushTokens/phone', { token: 'abc', platform: 'ios', updatedAt });

    await assertSucceeds(rules.getClient('owner').delete('users/owner/pushTokens/phone'));
  });
});

describe('completing a lesson', () => {
  const completion = { completed: true, completedAt: updatedAt - MINUTE_MS };
  const writeProgress = (data: Record<string, unknown>) =>
    rules.getClient('owner').merge(PROGRESS_PATH, data);

  it('is accepted although the stored position is newer', async () => {
    await writeProgress(position);

    await assertSucceeds(writeProgress(completion));
  });

  it('does not stop later positions', async () => {
    await rules.writeDocument(PROGRESS_PATH, { ...position, ...completion });

    await assertSucceeds(writeProgress({ ...position, positionSec: 5, updatedAt: updatedAt + 1 }));
  });

  it('never reverts', async () => {
    await rules.writeDocument(PROGRESS_PATH, { ...position, ...completion });

    await assertFails(writeProgress({ completed: false, updatedAt: updatedAt + 1 }));
  });

  it('does not create a record', () => assertFails(writeProgress(completion)));

  it('is refused if it precedes the deletion of an earlier record', async () => {
    await rules.getClient('owner').deleteWithMarker(PROGRESS_PATH, updatedAt - 1);
    await writeProgress(position);

    await assertFails(writeProgress(completion));
  });
});

describe('a deletion marker', () => {
  const path = 'users/owner/deletions/watchProgress_lesson-1';
  const writeMarker = (data: Record<string, unknown>) => rules.getClient('owner').merge(path, data);
  beforeEach(() => writeMarker({ deletedAt: updatedAt }));

  it('is read by its owner', () => assertSucceeds(rules.getClient('owner').get(path)));

  it.each(OTHER_ROLES)('is not read by %s', (role) => assertFails(rules.getClient(role).get(path)));

  it.each(OTHER_ROLES)('is not written by %s', (role) =>
    assertFails(rules.getClient(role).merge(path, { deletedAt: Date.now() })),
  );

  it('never moves backwards', () => assertFails(writeMarker({ deletedAt: updatedAt - 1 })));

  it('is not set in the far future', () => assertFails(writeMarker({ deletedAt: Date.now() + HOUR_MS })));

  it('holds no content', () => assertFails(writeMarker({ deletedAt: Date.now(), title: 'Night Markets' })));

  it('is not deleted', () => assertFails(rules.getClient('owner').delete(path)));
});
