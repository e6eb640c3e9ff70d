import { readdirSync } from 'node:fs';

import type { CollectionReference } from 'firebase-admin/firestore';

import type { Account } from '@/dev/accounts/createAccount';
import { HOUR_MS } from '@/domain/time/duration';
import { deleteAccountCallable } from '@/domain/user/deletionCallables';
import { createUserProfileCallable } from '@/domain/user/userProfile';
import { setUpBackend } from '@/tests/support/setUpBackend';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const { auth, firestore, objectStorage } = backend.dependencies;
let user: Account;

async function createUserWithData(): Promise<Account> {
  const account = await backend.createUser({ subscription: 'smart' });
  const { uid } = account;
  await backend.writeDocuments({
    [`users/${uid}/watchProgress/lesson`]: { positionSec: 1 },
    [`users/${uid}/pushTokens/phone`]: { token: 'abc' },
    [`users/${uid}/futureFeature/absentParent/nested/item`]: { text: 'private' },
    [`purchases/${crypto.randomUUID()}`]: { userId: uid },
    [`errorReports/${crypto.randomUUID()}`]: { userId: uid },
  });
  await objectStorage.putObject(`recordings/${uid}/session/1.wav`, Uint8Array.of(1), 'audio/wav');
  return account;
}

/** Returns the path and data of every document in `collections`, at any depth. */
async function dumpDocuments(collections: CollectionReference[]): Promise<string[]> {
  const references = (await Promise.all(collections.map((collection) => collection.listDocuments()))).flat();
  const dumps = references.map(async (reference) => [
    `${reference.path} ${JSON.stringify((await reference.get()).data())}`,
    ...(await dumpDocuments(await reference.listCollections())),
  ]);
  return (await Promise.all(dumps)).flat();
}

/** Returns every document, stored object and Auth user that mentions `uid`. */
async function findTraces({ uid }: Account): Promise<string[]> {
  return [
    ...(await dumpDocuments(await firestore.listCollections())),
    ...readdirSync(backend.mediaDirectory, { recursive: true, encoding: 'utf8' }),
    ...(await auth.listUsers()).users.map((authUser) => `Auth user ${authUser.uid}`),
  ].filter((trace) => trace.includes(uid));
}

const deleteAccount = () => backend.call(deleteAccountCallable, {}, user);

beforeEach(async () => {
  user = await createUserWithData();
});
afterEach(() => jest.restoreAllMocks());

it('leaves no document, stored object or Auth user', async () => {
  await deleteAccount();

  expect(await findTraces(user)).toEqual([]);
});

it("leaves another user's data as it is", async () => {
  const otherUser = await createUserWithData();
  const expectedTraces = await findTraces(otherUser);

  await deleteAccount();

  expect(await findTraces(otherUser)).toEqual(expectedTraces);
});

it.each([
  ['Firestore', () => jest.spyOn(firestore, 'recursiveDelete')],
  ['the object storage', () => jest.spyOn(objectStorage, 'deletePrefix')],
  ['Auth', () => jest.spyOn(auth, 'deleteUser')],
])('finishes on a retry after %s failed', async (_service, spyOnStep: () => jest.SpyInstance) => {
  spyOnStep().mockRejectedValueOnce(new Error('The service is unavailable.'));
  await expect(deleteAccount()).rejects.toMatchObject({ code: 'unknown' });
  expect(await findTraces(user)).toContain(`Auth user ${user.uid}`);

  await deleteAccount();

  expect(await findTraces(user)).toEqual([]);
});

it('succeeds again when the first response was lost', async () => {
  await deleteAccount();

  expect(await deleteAccount()).toEqual({});
});

it('removes a profile that another device created during the deletion', async () => {
  jest.spyOn(objectStorage, 'deletePrefix').mockImplementationOnce(async () => {
    await backend.call(createUserProfileCallable, { language: 'en' }, user);
  });

  await deleteAccount();

  expect(await findTraces(user)).toEqual([]);
});

it('deletes nothing without a recent sign-in', async () => {
  const expectedTraces = await findTraces(user);

  const deletion = backend.call(
    deleteAccountCallable,
    {},
    { ...user, authenticatedAt: backend.getNow() - HOUR_MS },
  );

  await expect(deletion).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await findTraces(user)).toEqual(expectedTraces);
});
