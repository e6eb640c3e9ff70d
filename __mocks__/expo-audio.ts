import type { AudioSource, AudioStatus, AudioStreamBuffer } from 'expo-audio';
import { useEffect, useMemo, useSyncExternalStore } from 'react';

type FakeStatus = Pick<
  AudioStatus,
  'playing' | 'currentTime' | 'duration' | 'didJustFinish' | 'isLoaded' | 'error'
>;
type StatusListener = (status: FakeStatus) => void;

/** The players that have not been released. */
export const activePlayers = new Set<FakeAudioPlayer>();

class FakeAudioPlayer {
  currentStatus: FakeStatus = {
    playing: false,
    currentTime: 0,
    duration: 10,
    didJustFinish: false,
    isLoaded: true,
    error: null,
  };
  private readonly listeners = new Set<StatusListener>();

  constructor(public source: AudioSource = null) {
    activePlayers.add(this);
  }

  /** Reports a status as the native player would. Tests call it to advance, finish or fail playback. */
  emitStatus(changes: Partial<FakeStatus>): void {
    this.currentStatus = { ...this.currentStatus, didJustFinish: false, ...changes };
    this.listeners.forEach((listener) => listener(this.currentStatus));
  }

  addListener(_eventName: string, listener: StatusListener) {
    this.listeners.add(listener);
    return { remove: () => void this.listeners.delete(listener) };
  }

  play(): void {
    this.emitStatus({ playing: true });
  }

  pause(): void {
    this.emitStatus({ playing: false });
  }

  async seekTo(currentTime: number): Promise<void> {
    this.emitStatus({ currentTime });
  }

  replace(source: AudioSource): void {
    this.source = source;
    this.emitStatus({ playing: false, currentTime: 0, error: null });
  }

  release(): void {
    activePlayers.delete(this);
  }
}

export function useAudioPlayer(source: AudioSource = null): FakeAudioPlayer {
  const sourceJson = JSON.stringify(source);
  const player = useMemo(() => new FakeAudioPlayer(JSON.parse(sourceJson) as AudioSource), [sourceJson]);
  useEffect(() => () => player.release(), [player]);
  return player;
}

export function useAudioPlayerStatus(player: FakeAudioPlayer): FakeStatus {
  return useSyncExternalStore(
    (onChange) => player.addListener('playbackStatusUpdate', onChange).remove,
    () => player.currentStatus,
  );
}

export const setAudioModeAsync = jest.fn(async (_mode: object) => undefined);

type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** The device's microphone. `promptAnswer` is what the user chooses in the permission prompt. */
export const fakeMicrophone = {
  permission: 'undetermined' as PermissionStatus,
  promptAnswer: 'granted' as PermissionStatus,
  isStreaming: false,
  listeners: new Set<(buffer: AudioStreamBuffer) => void>(),
};

export const getRecordingPermissionsAsync = async () => ({
  status: fakeMicrophone.permission,
  granted: fakeMicrophone.permission === 'granted',
});

export const requestRecordingPermissionsAsync = jest.fn(() => {
  fakeMicrophone.permission = fakeMicrophone.promptAnswer;
  return getRecordingPermissionsAsync();
});

let silenceTimer: ReturnType<typeof setInterval> | undefined;

/** A real stream never pauses, so without this a slow test would look like an interruption. */
function emitSilence(): void {
  const buffer = { data: new Float32Array(1).buffer, sampleRate: 16_000, channels: 1, timestamp: 0 };
  fakeMicrophone.listeners.forEach((listener) => listener(buffer));
}

const stream = {
  async start() {
    fakeMicrophone.isStreaming = true;
    silenceTimer = setInterval(emitSilence, 1000);
  },
  stop() {
    clearInterval(silenceTimer);
    fakeMicrophone.isStreaming = false;
  },
  addListener(_eventName: string, listener: (buffer: AudioStreamBuffer) => void) {
    fakeMicrophone.listeners.add(listener);
    return { remove: () => fakeMicrophone.listeners.delete(listener) };
  },
};

export const useAudioStream = () => ({ stream });
