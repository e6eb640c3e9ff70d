import { act, fireEventAsync, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';

import {
  createLessonServices,
  LESSON_CONTENT_PATH,
  LESSON_URL,
  openLesson,
  pressButton,
} from '@/tests/support/openLesson';
import { restartApp, setAppState } from '@/tests/support/renderApp';
import { setWindowSize } from '@/tests/support/setWindowSize';
import { createLesson, createLessonContent } from '@/tests/support/videoFixtures';
import { emitVideoEvent, listVideoPlayers, playUntil, waitForPlayback } from '@/tests/support/videoPlayback';

const { activeLocks } = KeepAwake as unknown as typeof import('@/__mocks__/expo-keep-awake');

const ENGLISH = 'It began in Tainan.';
const CHINESE = '它起源於台南。';

function listCaptions(): string[] {
  const captions = screen.queryByTestId('captions');
  return captions
    ? within(captions)
        .getAllByText(/./)
        .map((line) => line.props.children)
    : [];
}

describe('subtitles', () => {
  test.each([
    [0, [ENGLISH, CHINESE]],
    [1, [CHINESE]],
    [2, [ENGLISH]],
    [3, []],
  ])('after %d presses of the button show %j', async (pressCount, expected) => {
    const { player } = await openLesson();
    await playUntil(player, 2);
    for (let index = 0; index < pressCount; index++) await pressButton(/^Subtitles/);
    expect(listCaptions()).toEqual(expected);
  });

  test('show only the second cue after a seek to where the first ends', async () => {
    await openLesson();
    await pressButton('Play from 0:31');
    expect(listCaptions()).toEqual(['People line up.', '人們排起隊來。']);
  });
});

describe('speed', () => {
  async function chooseSpeed(label: string) {
    await pressButton(/^Speed/);
    await userEvent.press(screen.getByRole('tab', { name: label }));
  }

  test('changes with the pitch preserved', async () => {
    const { player } = await openLesson();
    await chooseSpeed('1.5×');
    expect([player.playbackRate, player.preservesPitch]).toEqual([1.5, true]);
  });

  test('does not start a paused video', async () => {
    const { player } = await openLesson();
    await pressButton('Pause');
    await chooseSpeed('0.75×');
    expect(player.playing).toBe(false);
  });

  test('is remembered after a restart', async () => {
    const { services } = await openLesson();
    await chooseSpeed('0.5×');
    await restartApp(LESSON_URL, services);
    expect((await waitForPlayback()).playbackRate).toBe(0.5);
  });
});

describe('sentences', () => {
  test('the transcript marks the sentence being spoken', async () => {
    const { player } = await openLesson();
    await playUntil(player, 29);
    expect(screen.getByTestId('active-sentence')).toHaveTextContent(/The drink caught on/);
  });

  test.each([
    ['Next sentence', 31.4],
    ['Previous sentence', 1],
  ])('"%s" seeks to %d s', async (label, expectedSec) => {
    const { player } = await openLesson();
    await playUntil(player, 29);
    await pressButton(label);
    expect(player.currentTime).toBe(expectedSec);
  });

  test('the seek bar seeks', async () => {
    const { player } = await openLesson();
    await fireEventAsync(screen.getByLabelText('Position'), 'slidingComplete', 120);
    expect(player.currentTime).toBe(120);
  });

  test('a loop stays on its sentence when the seek lands 0.5 s early', async () => {
    const { player, user } = await openLesson();
    await pressButton('Play from 0:31');
    await user.press(screen.getByRole('checkbox', { name: 'Loop sentence' }));
    player.currentTime = 30.9;
    await playUntil(player, 31.3);
    expect(screen.getByTestId('active-sentence')).toHaveTextContent(/People line up/);
    await playUntil(player, 40);
    expect(player.currentTime).toBe(31.4);
  });
});

describe('the device', () => {
  test('stays awake only while the video plays', async () => {
    await openLesson();
    expect(activeLocks.size).toBe(1);
    await pressButton('Pause');
    expect(activeLocks.size).toBe(0);
  });

  test('keeps playing when locked, with the title on the lock screen', async () => {
    const { player } = await openLesson();
    await setAppState('background');
    expect(player).toMatchObject({
      playing: true,
      staysActiveInBackground: true,
      showNowPlayingNotification: true,
      source: { metadata: { title: 'Bubble Tea' } },
    });
  });

  test('a pause from the lock screen shows in the controls', async () => {
    const { player } = await openLesson();
    await act(async () => player.pause());
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });
});

describe('fullscreen', () => {
  test('hides the transcript and keeps the same player', async () => {
    const { player } = await openLesson();
    await pressButton('Full screen');
    expect(screen.queryByTestId('transcript')).toBeNull();
    expect(listVideoPlayers()).toEqual([player]);
  });

  test('starts when the phone is turned sideways', async () => {
    await openLesson();
    setWindowSize(844, 390);
    expect(screen.getByRole('button', { name: 'Exit full screen' })).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('ends on the back button, which leaves the lesson open', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openLesson();
      await pressButton('Full screen');
      const [, handleBack] = addListener.mock.lastCall!;
      act(() => expect(handleBack({ type: 'hardwareBackPress', timeStamp: 0 })).toBe(true));
      expect(screen.getByTestId('transcript')).toBeOnTheScreen();
    });
  }
});

describe('at the end', () => {
  test('the next lesson opens from its card', async () => {
    const nextLesson = createLesson({ id: 'tea_two', title: 'Night Markets' });
    const documents = {
      [LESSON_CONTENT_PATH]: createLessonContent({ nextLesson }),
      'lessonContents/tea_two': createLessonContent({
        id: 'tea_two',
        videoKey: 'content/issues/tea/two.mp4',
      }),
    };
    const { player } = await openLesson(createLessonServices({ documents }));
    await emitVideoEvent(player, 'playToEnd');
    await pressButton('Play next lesson');
    expect((await waitForPlayback(player)).source.uri).toMatch(/two\.mp4$/);
  });

  test('"Watch again" starts from the beginning', async () => {
    const { player } = await openLesson();
    await playUntil(player, 400);
    await emitVideoEvent(player, 'playToEnd');
    await pressButton('Watch again');
    await waitFor(() => expect(player).toMatchObject({ currentTime: 0, playing: true }));
  });
});
