import { act, waitFor } from '@testing-library/react-native';
import * as ExpoVideo from 'expo-video';

import type * as ExpoVideoMock from '@/__mocks__/expo-video';

const expoVideoMock = ExpoVideo as unknown as typeof ExpoVideoMock;
export type MockVideoPlayer = ExpoVideoMock.MockVideoPlayer;

const REPORT_INTERVAL_SEC = 0.5;

export function listVideoPlayers(): MockVideoPlayer[] {
  return expoVideoMock.MockVideoPlayer.instances;
}

export async function emitVideoEvent(player: MockVideoPlayer, eventName: string, payload?: object) {
  await act(async () => player.emit(eventName, payload));
}

/** Waits for a player other than `previousPlayer` to be told to play, and lets it finish loading. */
export async function waitForPlayback(previousPlayer?: MockVideoPlayer): Promise<MockVideoPlayer> {
  const findPlayer = () => listVideoPlayers().find((player) => player !== previousPlayer && player.playing);
  await waitFor(() => expect(findPlayer()).toBeDefined());
  const player = findPlayer()!;
  await emitVideoEvent(player, 'statusChange', { status: 'readyToPlay' });
  return player;
}

/** Reports steady playback up to `endSec`. It stops early if the app seeks. */
export async function playUntil(player: MockVideoPlayer, endSec: number): Promise<void> {
  await act(async () => {
    let currentTime = player.currentTime;
    while (currentTime < endSec && player.currentTime === currentTime) {
      currentTime = Math.min(currentTime + REPORT_INTERVAL_SEC, endSec);
      player.currentTime = currentTime;
      player.emit('timeUpdate', { currentTime });
    }
  });
}
