import type { Account } from '@/dev/accounts/createAccount';
import { deleteRecordsCallable, type DeletableCollection } from '@/domain/user/deletionCallables';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const { objectStorage } = backend.dependencies;
let user: Account;

beforeEach(async () => {
  user = await backend.createUser();
});

const deleteRecords = (collection: DeletableCollection) =>
  backend.call(deleteRecordsCallable, { collection }, user);
const listRecords = (collection: string, { uid } = user) =>
  backend.listDocuments(`users/${uid}/${collection}`);

it('deletes more records than fit in one page', async () => {
  const paths = Array.from({ length: 450 }, (_, index) => `users/${user.uid}/gameResults/${index}`);
  await backend.writeDocuments(Object.fromEntries(paths.map((path) => [path, { updatedAt: 1 }])));

  await deleteRecords('gameResults');

  expect(await listRecords('gameResults')).toEqual([]);
});

it("leaves the collection's marker", async () => {
  const { deletedAt } = await deleteRecords('watchProgress');

  expect(await listRecords('deletions')).toEqual([{ id: 'watchProgress', deletedAt }]);
});

it("keeps other kinds and other users' records", async () => {
  const otherUser = await backend.createUser();
  await backend.writeDocuments({
    [`users/${user.uid}/essays/a`]: {},
    [`users/${otherUser.uid}/gameResults/a`]: {},
  });

  await deleteRecords('gameResults');

  expect([await listRecords('essays'), await listRecords('gameResults', otherUser)]).toEqual([
    [{ id: 'a' }],
    [{ id: 'a' }],
  ]);
});

it('keeps a record that is newer than the deletion', async () => {
  await backend.writeDocument(`users/${user.uid}/essays/a`, { updatedAt: backend.getNow() + 1 });

  await deleteRecords('essays');

  expect(await listRecords('essays')).toHaveLength(1);
});

it('deletes speaking sessions with their recordings', async () => {
  const key = `recordings/${user.uid}/session/1.wav`;
  await objectStorage.putObject(key, Uint8Array.of(1), 'audio/wav');
  await backend.writeDocument(`users/${user.uid}/speakingSessions/session`, { createdAt: 1 });

  await deleteRecords('speakingSessions');

  expect([await listRecords('speakingSessions'), await objectStorage.getObjectSize(key)]).toEqual([[], null]);
});

it('refuses to delete AI usage', () =>
  expect(backend.callUnchecked('deleteRecords', { collection: 'aiUsage' }, user)).rejects.toMatchObject({
    code: 'invalidInput',
  }));

it('writes no marker for a deleted account', async () => {
  await backend.deleteDocument(`users/${user.uid}`);

  await expect(deleteRecords('essays')).rejects.toMatchObject({ code: 'notFound' });
  expect(await listRecords('deletions')).toEqual([]);
});
