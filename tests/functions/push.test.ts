import { SECOND_MS } from '@/domain/time/duration';
import { getTaipeiMonthStart } from '@/domain/time/taipeiTime';
import type { PushPlatform } from '@/domain/user/pushToken';
import type { UserProfile } from '@/domain/user/userProfile';
import { MAX_ATTEMPT_COUNT } from '@/functions/src/push/announcements';
import { removeFormerTokenHolders } from '@/functions/src/push/removeFormerTokenHolders';
import { setUpBackend } from '@/tests/support/setUpBackend';

jest.mock('firebase-functions/logger');

const backend = setUpBackend();
const { firestore, pushSenders } = backend.dependencies;
const issue = { level: 'upper', month: '2027-02', title: 'Lanterns', titleZh: '天燈', isPublished: true };

/** Returns the documents of a user whose uid, and whose device's token, is `token`. */
function buildRecipient(token: string, profile: Partial<UserProfile> = {}, platform: PushPlatform = 'ios') {
  return {
    [`users/${token}`]: { level: 'upper', language: 'zh-TW', notifyNewIssue: true, ...profile },
    [`users/${token}/pushTokens/phone`]: { token, platform, updatedAt: 1 },
  };
}

const addRecipient = (...args: Parameters<typeof buildRecipient>) =>
  backend.writeDocuments(buildRecipient(...args));
const announce = () => backend.runScheduled(backend.functions.announceNewIssues);
const getSentTokens = () => backend.sentPushes.map(({ token }) => token).sort();

beforeEach(async () => {
  for (const collection of await firestore.listCollections()) await firestore.recursiveDelete(collection);
  await backend.writeDocument('issues/upper-02', issue);
  backend.setNow(getTaipeiMonthStart('2027-02'));
});
afterEach(() => jest.restoreAllMocks());

describe('the monthly push', () => {
  it('is scheduled for 08:00 in Taiwan', () => {
    expect(backend.functions.announceNewIssues.__endpoint.scheduleTrigger).toMatchObject({
      schedule: '0 8 * * *',
      timeZone: 'Asia/Taipei',
    });
  });

  it.each([
    ['zh-TW', '2 月號出刊了', '本期主題「天燈」，一起來讀吧！'],
    ['en', 'The February issue is here', 'This month: Lanterns'],
  ] as const)('is written in %s and opens the issue', async (language, title, body) => {
    await addRecipient('a', { language });

    await announce();

    expect(backend.sentPushes).toMatchObject([{ title, body, data: { path: '/issues/upper-02' } }]);
  });

  it("is written in the device's language rather than the profile's", async () => {
    await addRecipient('a', { language: 'zh-TW' });
    await backend.writeDocument('users/a/pushTokens/phone', { language: 'en' });

    await announce();

    expect(backend.sentPushes).toMatchObject([{ title: 'The February issue is here' }]);
  });

  it("goes only to users of the issue's level who opted in", async () => {
    await addRecipient('subscribed');
    await addRecipient('optedOut', { notifyNewIssue: false });
    await addRecipient('beginner', { level: 'beginner' });

    await announce();

    expect(getSentTokens()).toEqual(['subscribed']);
  });

  it.each([{ isPublished: false }, { month: '2027-01' }])('skips an issue with %j', async (changes) => {
    await backend.writeDocument('issues/upper-02', changes);
    await addRecipient('a');

    await announce();

    expect(getSentTokens()).toEqual([]);
  });

  it('announces an issue that is published late, to its own level only', async () => {
    await addRecipient('early');
    await addRecipient('late', { level: 'beginner' });
    await announce();
    await backend.writeDocument('issues/beginner-02', { ...issue, level: 'beginner' });

    await announce();

    expect(getSentTokens()).toEqual(['early', 'late']);
  });

  it('is not sent to a device that registers after the announcement', async () => {
    await announce();
    await addRecipient('a');

    await announce();

    expect(getSentTokens()).toEqual([]);
  });

  it('is sent again next month', async () => {
    await addRecipient('a');
    await announce();
    await backend.writeDocument('issues/upper-03', { ...issue, month: '2027-03' });
    backend.setNow(getTaipeiMonthStart('2027-03'));

    await announce();

    expect(getSentTokens()).toEqual(['a', 'a']);
  });

  it('reaches each device once when a run fails halfway and is retried', async () => {
    const tokens = Array.from({ length: 320 }, (_, index) => `user${1000 + index}`);
    await backend.writeDocuments(Object.assign({}, ...tokens.map((token) => buildRecipient(token))));
    const { sendMessages } = pushSenders.ios;
    jest
      .spyOn(pushSenders.ios, 'sendMessages')
      .mockImplementationOnce(sendMessages)
      .mockRejectedValueOnce(new Error('APNs is down.'));
    await expect(announce()).rejects.toThrow('20 pushes');

    await announce();

    expect(getSentTokens()).toEqual(tokens);
  });

  it("reaches the devices of a killed run at the scheduler's retry", async () => {
    await addRecipient('a');
    await new Promise<void>((resolve) => {
      jest.spyOn(pushSenders.ios, 'sendMessages').mockImplementationOnce(() => new Promise(() => resolve()));
      void announce();
    });
    const { retryConfig } = backend.functions.announceNewIssues.__endpoint.scheduleTrigger!;
    backend.setNow(backend.getNow() + Number(retryConfig?.minBackoffSeconds) * SECOND_MS);

    await announce();

    expect(getSentTokens()).toEqual(['a']);
  });

  it('reaches each device once when two runs overlap', async () => {
    await addRecipient('a');
    await addRecipient('b', {}, 'android');

    await Promise.all([announce(), announce()]);

    expect(getSentTokens()).toEqual(['a', 'b']);
  });

  it('removes a dead token', async () => {
    await addRecipient('invalid');

    await announce();

    expect(await backend.listDocuments('users/invalid/pushTokens')).toEqual([]);
  });

  it('gives up on a device that keeps failing', async () => {
    await addRecipient('failing');
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++)
      await expect(announce()).rejects.toThrow('1 pushes');

    await expect(announce()).resolves.toBeUndefined();
  });
});

it("takes a device's token from its former user when another registers it", async () => {
  await backend.writeDocuments({
    'users/former/pushTokens/phone': { token: 'shared', updatedAt: 1 },
    'users/former/pushTokens/tablet': { token: 'own', updatedAt: 1 },
    'users/present/pushTokens/phone': { token: 'shared', updatedAt: 2 },
  });

  await removeFormerTokenHolders(firestore, 'shared');

  const { docs } = await firestore.collectionGroup('pushTokens').get();
  expect(docs.map(({ ref }) => ref.path)).toEqual([
    'users/former/pushTokens/tablet',
    'users/present/pushTokens/phone',
  ]);
});
