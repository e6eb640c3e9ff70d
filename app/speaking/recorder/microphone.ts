import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  useAudioStream,
  type AudioStreamBuffer,
} from 'expo-audio';
import { useMemo } from 'react';

import { AppError } from '@/domain/AppError';
import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import { logError } from '@/services/logError';

import { setPlaybackMode } from '../playback/setPlaybackMode';
import type { Microphone, MicrophoneBuffer } from './Microphone.types';

/** Where iOS cannot convert, it delivers the hardware's floats, rate and channels, whatever was requested. */
const STREAM_OPTIONS = { sampleRate: SAMPLE_RATE, channels: 1, encoding: 'float32' } as const;

/** Never shows the permission prompt. */
export async function isMicrophoneDenied(): Promise<boolean> {
  return (await getRecordingPermissionsAsync()).status === 'denied';
}

async function requirePermission(): Promise<void> {
  if ((await getRecordingPermissionsAsync()).granted) return;
  if ((await requestRecordingPermissionsAsync()).granted) return;
  throw new AppError('accessDenied', 'The user refused the microphone permission.');
}

function extractFirstChannel({ data, sampleRate, channels }: AudioStreamBuffer): MicrophoneBuffer {
  return { samples: new Float32Array(data).filter((_, index) => index % channels === 0), sampleRate };
}

/** Uses expo-audio's PCM stream, because its recorder cannot write WAV on Android. */
export function useMicrophone(): Microphone {
  const { stream } = useAudioStream(STREAM_OPTIONS);

  return useMemo(
    () => ({
      async start(onBuffer, signal) {
        await requirePermission();
        if (signal.aborted) return;

        const subscription = stream.addListener('audioStreamBuffer', (buffer) =>
          onBuffer(extractFirstChannel(buffer)),
        );
        function stopStream() {
          // The stream leaves the iOS session in a record-only category, in which lessons are silent.
          try {
            subscription.remove();
            stream.stop();
          } finally {
            setPlaybackMode().catch((error) => logError('Restoring the playback mode', error));
          }
        }
        await stream.start().finally(() => {
          if (signal.aborted) stopStream();
          else signal.addEventListener('abort', stopStream);
        });
      },
    }),
    [stream],
  );
}
