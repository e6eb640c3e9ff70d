import type { Page } from '@playwright/test';

import { listLearnerTurns, speakingSessionSchema } from '@/domain/speaking/session';
import { expect, test, type Backend } from '@/tests/support/browser/fixtures';
import { FAKE_MICROPHONE, recordFixture } from '@/tests/support/browser/microphone';
import { disruptServers } from '@/tests/support/browser/network';
import { SPEAKER, writeWordList } from '@/tests/support/browser/speakingPrompts';
import { createSteps, scenario, SENTENCE } from '@/tests/support/speakingFixtures';

/** The first call of each function loads the speech model. */
const SCORING = { timeout: 60_000 };

test.use(FAKE_MICROPHONE);

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function readSessions(backend: Backend, uid: string) {
  return speakingSessionSchema.array().parse(await backend.listDocuments(`users/${uid}/speakingSessions`));
}

test('check 9: with the microphone denied, Word explains and links to the settings', async ({
  page,
  context,
  signIn,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await signIn({ subscription: 'trial' });
  await page.goto('/speaking');
  await getButton(page, /^Word,/).click();

  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  await expect(page.getByText('Allow the microphone in your browser')).toBeVisible();
});

test('speaking: Word rejects silence, then scores each sound and plays the recording', async ({
  page,
  signIn,
  backend,
}) => {
  await writeWordList(backend);
  const { uid } = await signIn({ subscription: 'value' });
  await page.goto('/speaking/word');

  await recordFixture(page, 'silence');
  await expect(page.getByText("We couldn't hear you, try again")).toBeVisible(SCORING);
  expect(await backend.listDocuments(`users/${uid}/aiUsage`)).toEqual([]);

  await recordFixture(page, 'word');
  await expect(getButton(page, /^ŋ, /)).toBeVisible(SCORING);
  const audioResponse = page.waitForResponse(new RegExp(`recordings/${uid}/.*\\.wav`));
  await getButton(page, 'My recording').click();
  expect((await audioResponse).ok()).toBe(true);
});

test("speaking: the browser's back button asks before it discards an unsent recording", async ({
  page,
  signIn,
}) => {
  await signIn({ subscription: 'value' });
  await page.goto('/speaking');
  await getButton(page, /^Word,/).click();
  await expect(getButton(page, 'Record')).toBeEnabled();
  await disruptServers(page, 'unreachable', ['functions']);
  await page.keyboard.press('Space');
  await expect(page.getByRole('timer')).toBeVisible();
  await page.keyboard.press('Space');
  await expect(getButton(page, 'Retry')).toBeVisible();

  await page.goBack();
  await getButton(page, 'Stay').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(page).toHaveURL(/speaking\/word$/);
});

test('speaking: Repeat scores a transcript sentence, and deleting the session deletes its audio', async ({
  page,
  signIn,
  backend,
}) => {
  const cues = [{ startSec: 0, endSec: 3, en: SENTENCE, zh: '' }];
  await backend.writeDocument('lessonContents/speaking-lesson', { isPublished: true, publishAt: 0, cues });
  const { uid } = await signIn(SPEAKER);
  await page.goto('/speaking/repeat?sourceType=lesson&sourceId=speaking-lesson&cueIndex=0');
  await recordFixture(page, 'sentence');
  await expect(getButton(page, /^green, /)).toBeVisible(SCORING);

  const [audioKey = ''] = (await readSessions(backend, uid))
    .flatMap(({ turns }) => listLearnerTurns(turns))
    .map((turn) => turn.audioKey);
  expect(await backend.objectStorage.getObjectSize(audioKey)).toBeGreaterThan(0);
  await page.goto('/progress?collection=speakingSessions');
  await getButton(page, `Delete ${SENTENCE}`).click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('No speaking sessions yet')).toBeVisible();
  expect(await backend.objectStorage.getObjectSize(audioKey)).toBeNull();
});

test('speaking: a role-play of six replies ends in a summary, for one quota unit', async ({
  page,
  signIn,
  backend,
}) => {
  test.slow();
  await backend.writeDocument('tutorPrompts/speaking-scenario', {
    ...scenario,
    id: 'speaking-scenario',
    steps: createSteps(6),
  });
  const { uid } = await signIn(SPEAKER);
  await page.goto('/speaking/role-play');
  await getButton(page, /Ordering Tea/).click();

  for (let replyCount = 1; replyCount <= 6; replyCount++) {
    await recordFixture(page, 'sentence');
    await expect(page.getByText(`Line ${replyCount}.`)).toBeVisible(SCORING);
  }
  await getButton(page, 'See summary').click();
  await expect(page.getByText('Words to practice')).toBeVisible();
  expect(await backend.listDocuments(`users/${uid}/aiUsage`)).toMatchObject([{ count: 1 }]);
});

test('speaking: free talk transcribes, takes a correction and answers it', async ({ page, signIn }) => {
  await signIn(SPEAKER);
  await page.goto('/speaking/free-talk');
  await getButton(page, /Sports/).click();
  await recordFixture(page, 'freeTalk');

  const transcript = page.getByRole('textbox', { name: 'What we heard' });
  await expect(transcript).toHaveValue(/basketball/, SCORING);
  await transcript.fill('Yesterday I play basketball with my friends.');
  await getButton(page, 'Confirm').click();
  await expect(page.getByText(/Basketball is such a fast game/)).toBeVisible(SCORING);
  await expect(page.getByLabel('Change play to played')).toBeVisible();

  await getButton(page, 'End').click();
  await expect(page.getByText('Corrections')).toBeVisible();
});
