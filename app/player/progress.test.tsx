import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TestServices } from '@/tests/support/createTestServices';
import {
  createLessonServices,
  LESSON_URL,
  openLesson,
  pressButton,
  PROGRESS_PATH,
} from '@/tests/support/openLesson';
import { renderApp, restartApp, setAppState, setOnline } from '@/tests/support/renderApp';
import { createLessonContent, createWatchProgress } from '@/tests/support/videoFixtures';
import { emitVideoEvent, listVideoPlayers, playUntil, waitForPlayback } from '@/tests/support/videoPlayback';

const createProgress = (positionSec: number) => createWatchProgress(createLessonContent(), positionSec);
const createServicesAt = (positionSec: number) =>
  createLessonServices({ documents: { [PROGRESS_PATH]: createProgress(positionSec) } });

function waitForProgress(services: TestServices, expected: object) {
  return waitFor(() => expect(services.database.get(PROGRESS_PATH)).toMatchObject(expected));
}

describe('saving', () => {
  test('happens every 10 s', async () => {
    const { services, player } = await openLesson();
    await playUntil(player, 25);
    await waitForProgress(services, { positionSec: 20, playedSec: 20 });
  });

  test.each([
    ['pausing', () => pressButton('Pause')],
    ['leaving', () => pressButton('Close player')],
    ['going to the background', () => setAppState('background')],
  ])('happens on %s', async (_description, interrupt) => {
    const { services, player } = await openLesson();
    await playUntil(player, 7);
    await interrupt();
    await waitForProgress(services, { positionSec: 7 });
  });

  test('does not happen when the lesson is closed while it loads', async () => {
    const services = createServicesAt(300);
    await renderApp(LESSON_URL, services);
    await waitFor(() => expect(listVideoPlayers()[0]?.playing).toBe(true));
    await emitVideoEvent(listVideoPlayers()[0]!, 'timeUpdate', { currentTime: 0 });
    await pressButton('Close player');
    expect(services.database.get(PROGRESS_PATH)).toMatchObject({ positionSec: 300, updatedAt: 1 });
  });

  test('survives losing the network and the app being killed', async () => {
    const { services, player } = await openLesson();
    await setOnline(services, false);
    await playUntil(player, 30);
    await restartApp('/', services);
    await setOnline(services, true);
    await waitForProgress(services, { positionSec: 30 });
  });
});

describe('resuming', () => {
  test('starts at the saved position', async () => {
    const { player } = await openLesson(createServicesAt(300));
    expect(player.currentTime).toBe(300);
  });

  test("prefers another device's position to the cached one", async () => {
    const { services, player } = await openLesson();
    await playUntil(player, 10);
    await waitForProgress(services, { positionSec: 10 });
    act(() => services.database.set(PROGRESS_PATH, { ...createProgress(300), updatedAt: Date.now() }));
    await restartApp(LESSON_URL, services);
    expect((await waitForPlayback()).currentTime).toBe(300);
  });

  test('waits until the saved position has arrived', async () => {
    const services = createServicesAt(300);
    services.database.beforeRequest = (path) =>
      path === PROGRESS_PATH ? new Promise(() => undefined) : undefined;
    await renderApp(LESSON_URL, services);
    await waitFor(() => expect(listVideoPlayers()).toHaveLength(1));
    expect(listVideoPlayers()[0]?.playing).toBe(false);
  });

  test('gives way to the position in a link', async () => {
    const { player } = await openLesson(createServicesAt(300), `${LESSON_URL}?startSec=28`);
    expect(player.currentTime).toBe(28);
  });
});

describe('completion', () => {
  test('follows from playing 90%, over several sittings', async () => {
    const { services, player } = await openLesson(createServicesAt(300));
    await playUntil(player, 360);
    await waitForProgress(services, { completed: true, playedSec: 360 });
  });

  test('does not follow from seeking to the end', async () => {
    const { services, player } = await openLesson();
    fireEvent(screen.getByLabelText('Position'), 'slidingComplete', 395);
    await playUntil(player, 400);
    await emitVideoEvent(player, 'playToEnd');
    await waitForProgress(services, { positionSec: 400, playedSec: 5 });
    expect(services.database.get(PROGRESS_PATH)).not.toHaveProperty('completed');
  });
});
