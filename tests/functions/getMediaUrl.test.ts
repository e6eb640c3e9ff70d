import type { Account } from '@/dev/accounts/createAccount';
import type { SubscriptionPreset } from '@/dev/subscription/subscriptionPresets';
import { getMediaUrlCallable, MAX_MEDIA_KEY_COUNT } from '@/domain/media/getMediaUrlCallable';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { setUpBackend } from '@/tests/support/setUpBackend';

const backend = setUpBackend();
const COVER_KEY = 'covers/issues/published/cover.webp';
const VIDEO_KEY = 'content/issues/published/video.mp4';
const SCHEDULED_VIDEO_KEY = 'content/issues/scheduled/video.mp4';

beforeAll(() =>
  backend.writeDocuments({
    'issues/published': { isPublished: true },
    'issues/scheduled': { isPublished: false },
  }),
);

async function getStatuses(caller: Account, ...keys: string[]) {
  const { grants } = await backend.call(getMediaUrlCallable, { keys }, caller);
  return grants.map(({ status }) => status);
}

it('grants a short-lived URL of the key', async () => {
  const { grants } = await backend.call(
    getMediaUrlCallable,
    { keys: [COVER_KEY] },
    await backend.createUser(),
  );

  expect(grants).toEqual([
    {
      status: 'granted',
      url: expect.stringContaining(COVER_KEY),
      expiresAt: backend.getNow() + 30 * MINUTE_MS,
    },
  ]);
});

it('grants a non-subscriber covers and previews, but no content', async () => {
  const statuses = await getStatuses(
    await backend.createUser(),
    COVER_KEY,
    VIDEO_KEY,
    'previews/issues/published/a.mp4',
  );

  expect(statuses).toEqual(['granted', 'denied', 'granted']);
});

it.each<[SubscriptionPreset, string]>([
  ['trial', 'granted'],
  ['value', 'granted'],
  ['pastDue', 'granted'],
  ['canceled', 'granted'],
  ['expired', 'denied'],
])('answers a %s subscriber\'s request for content with "%s"', async (subscription, expected) => {
  expect(await getStatuses(await backend.createUser({ subscription }), VIDEO_KEY)).toEqual([expected]);
});

it('denies content once the period has ended, although no event has arrived', async () => {
  const user = await backend.createUser({ subscription: 'smart' });
  backend.setNow(backend.getNow() + 30 * DAY_MS);

  expect(await getStatuses(user, VIDEO_KEY)).toEqual(['denied']);
});

it('denies a subscriber content that is scheduled or has no owner', async () => {
  const user = await backend.createUser({ subscription: 'smart' });

  expect(await getStatuses(user, SCHEDULED_VIDEO_KEY, 'content/issues/absent/a.mp4')).toEqual([
    'denied',
    'denied',
  ]);
});

it('grants an editor scheduled content', async () => {
  expect(await getStatuses(await backend.createUser({ isEditor: true }), SCHEDULED_VIDEO_KEY)).toEqual([
    'granted',
  ]);
});

it('grants a recording to its owner, even after expiry', async () => {
  const user = await backend.createUser({ subscription: 'expired' });

  expect(await getStatuses(user, `recordings/${user.uid}/session/1.wav`)).toEqual(['granted']);
});

it("denies another user's recording, even to an editor", async () => {
  const editor = await backend.createUser({ subscription: 'smart', isEditor: true });

  expect(await getStatuses(editor, `recordings/${editor.uid}2/session/1.wav`)).toEqual(['denied']);
});

it('denies keys that leave their prefix or have an unknown one', async () => {
  const user = await backend.createUser();
  const keys = [
    `covers/../${VIDEO_KEY}`,
    `recordings/${user.uid}/../../${VIDEO_KEY}`,
    `/${COVER_KEY}`,
    'backups/a.zip',
  ];

  expect(await getStatuses(user, ...keys)).toEqual(keys.map(() => 'denied'));
});

it('refuses more keys than the limit', async () => {
  const keys = Array<string>(MAX_MEDIA_KEY_COUNT + 1).fill(COVER_KEY);

  await expect(getStatuses(await backend.createUser(), ...keys)).rejects.toMatchObject({
    code: 'invalidInput',
  });
});
