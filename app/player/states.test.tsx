import { act, screen, waitFor } from '@testing-library/react-native';

import { getMediaUrlCallable } from '@/domain/media/getMediaUrlCallable';
import { getSubscriptionPath } from '@/domain/subscription/subscription';
import { createExpiredSubscription, createSubscription } from '@/tests/support/accountFixtures';
import { TEST_UID } from '@/tests/support/createTestAuth';
import {
  createLessonServices,
  LESSON_CONTENT_PATH,
  LESSON_URL,
  openLesson,
  pressButton,
  PROGRESS_PATH,
} from '@/tests/support/openLesson';
import { renderApp, restartApp, setOnline } from '@/tests/support/renderApp';
import { createLesson } from '@/tests/support/videoFixtures';
import {
  emitVideoEvent,
  listVideoPlayers,
  type MockVideoPlayer,
  playUntil,
  waitForPlayback,
} from '@/tests/support/videoPlayback';

const failPlayback = (player: MockVideoPlayer) => emitVideoEvent(player, 'statusChange', { status: 'error' });

describe('opening', () => {
  test('shows a skeleton while the lesson loads', async () => {
    const services = createLessonServices();
    services.database.beforeRequest = (path) =>
      path === LESSON_CONTENT_PATH ? new Promise(() => undefined) : undefined;
    await renderApp(LESSON_URL, services);
    expect(await screen.findByRole('button', { name: 'Close player' })).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test.each(['unknown', 'a%2Fb'])('says that the lesson "%s" does not exist', async (lessonId) => {
    await renderApp(`/lessons/${lessonId}`, createLessonServices());
    expect(await screen.findByText(/We couldn't find this/)).toBeOnTheScreen();
  });

  test('can be retried after an error', async () => {
    const services = createLessonServices();
    services.database.beforeRequest = (path) => {
      if (path === LESSON_CONTENT_PATH) throw new Error('Server error.');
    };
    await renderApp(LESSON_URL, services);
    await screen.findByText("We couldn't load this");
    services.database.beforeRequest = () => undefined;
    await pressButton('Retry');
    expect((await waitForPlayback()).source.uri).toMatch(/video\.mp4$/);
  });
});

describe('offline', () => {
  async function reopenOffline() {
    const { services, player } = await openLesson();
    await setOnline(services, false);
    await playUntil(player, 20);
    await restartApp(LESSON_URL, services);
    await screen.findByRole('heading', { name: "You're offline" });
    return services;
  }

  test('opening a lesson says where it will continue', async () => {
    await reopenOffline();
    expect(screen.getByText(/playback continues from 0:20/)).toBeOnTheScreen();
  });

  test('the lesson starts on reconnect without a tap', async () => {
    await setOnline(await reopenOffline(), true);
    expect((await waitForPlayback()).currentTime).toBe(20);
  });

  test('playback that runs out of data continues on reconnect without a tap', async () => {
    const { services, player } = await openLesson();
    await setOnline(services, false);
    await playUntil(player, 12);
    await failPlayback(player);
    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
    await setOnline(services, true);
    expect((await waitForPlayback(player)).currentTime).toBe(12);
  });
});

describe('a failing video URL', () => {
  test('is renewed without losing the position', async () => {
    const { services, player } = await openLesson();
    await playUntil(player, 45);
    services.handleCallable(getMediaUrlCallable, ({ keys }) => ({
      grants: keys.map(() => ({
        status: 'granted' as const,
        url: 'https://media.test/renewed',
        expiresAt: 0,
      })),
    }));
    await failPlayback(player);
    expect(await waitForPlayback(player)).toMatchObject({
      currentTime: 45,
      source: { uri: 'https://media.test/renewed' },
    });
  });

  test('is reported when its replacement fails too', async () => {
    const { player } = await openLesson();
    await failPlayback(player);
    await failPlayback(await waitForPlayback(player));
    expect(await screen.findByText("This video won't play")).toBeOnTheScreen();
  });

  test('is reported when the server refuses it', async () => {
    const services = createLessonServices();
    services.handleCallable(getMediaUrlCallable, ({ keys }) => ({
      grants: keys.map(() => ({ status: 'denied' as const })),
    }));
    await renderApp(LESSON_URL, services);
    expect(await screen.findByText("This video won't play")).toBeOnTheScreen();
  });
});

describe('without access', () => {
  async function finishPreview() {
    const { services, player } = await openLesson(createLessonServices({ subscription: null }));
    await playUntil(player, 10);
    await emitVideoEvent(player, 'playToEnd');
    return { services, player };
  }

  test('the preview ends on a subscribe card', async () => {
    const { player } = await finishPreview();
    expect(player.source.uri).toContain('/previews/');
    expect(screen.getByText('Subscribe to watch the whole lesson.')).toBeOnTheScreen();
  });

  test('the preview records no progress', async () => {
    const { services } = await finishPreview();
    await pressButton('Close player');
    expect(services.database.get(PROGRESS_PATH)).toBeNull();
  });

  test('subscribing loads the lesson behind the Subscription screen without playing it', async () => {
    const { services } = await finishPreview();
    await pressButton('See plans');
    act(() => services.database.set(getSubscriptionPath(TEST_UID), createSubscription()));
    await waitFor(() => expect(listVideoPlayers()[0]?.source.uri).toContain('/content/'));
    expect(listVideoPlayers()[0]?.playing).toBe(false);
  });

  test('a lesson that has no preview is locked', async () => {
    const documents = { 'lessons/tea_one': createLesson({ preview: null }) };
    await renderApp(LESSON_URL, createLessonServices({ subscription: null, documents }));
    expect(await screen.findByText('Subscribe to watch')).toBeOnTheScreen();
  });

  test('a lesson gives way to its preview when access ends', async () => {
    const { services, player } = await openLesson();
    act(() => services.database.set(getSubscriptionPath(TEST_UID), createExpiredSubscription()));
    await waitForPlayback(player);
    expect(listVideoPlayers().map(({ source }) => source.uri)).toEqual([
      expect.stringContaining('/previews/'),
    ]);
  });
});
