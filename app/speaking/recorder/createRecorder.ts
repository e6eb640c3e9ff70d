import { createStore } from 'zustand';

import { getErrorCode } from '@/domain/AppError';
import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '@/domain/speaking/recordingLimits';
import { logError } from '@/services/logError';

import { encodeRecording } from './encodeRecording';
import type { Microphone, MicrophoneBuffer } from './Microphone.types';

/** On iOS a call stops the stream without an event, so a gap this long means an interruption. */
const BUFFER_TIMEOUT_MS = 3000;
const SILENCE_DECIBELS = -55;

interface RecordingOptions {
  onRecorded(audioBase64: string): void;
  onDenied(): void;
}

export interface RecorderState {
  phase: 'idle' | 'starting' | 'recording';
  durationSec: number;
  /** The loudness of each buffer so far, from 0 to 1. */
  levels: number[];
  problem: 'interrupted' | 'unavailable' | null;
  start(options: RecordingOptions): Promise<void>;
  /** Ends the recording as soon as it has the minimum length. */
  stop(): void;
  /** Releases the microphone and discards the audio. */
  interrupt(): void;
}

function measureLevel(samples: Float32Array): number {
  const meanPower = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  return Math.min(1, Math.max(0, 1 - (10 * Math.log10(meanPower)) / SILENCE_DECIBELS));
}

export function createRecorder(microphone: Microphone) {
  let controller = new AbortController();
  let bufferTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopRequested = false;

  return createStore<RecorderState>((set, get) => {
    function releaseMicrophone(problem: RecorderState['problem']): void {
      clearTimeout(bufferTimer);
      controller.abort();
      set({ phase: 'idle', problem });
    }

    function restartBufferTimer(): void {
      clearTimeout(bufferTimer);
      bufferTimer = setTimeout(get().interrupt, BUFFER_TIMEOUT_MS);
    }

    async function start({ onRecorded, onDenied }: RecordingOptions): Promise<void> {
      if (get().phase !== 'idle') return;
      controller = new AbortController();
      isStopRequested = false;
      set({ phase: 'starting', durationSec: 0, levels: [], problem: null });
      const { signal } = controller;
      const chunks: Float32Array[] = [];

      function addBuffer({ samples, sampleRate }: MicrophoneBuffer): void {
        if (signal.aborted) return;
        chunks.push(samples);
        const durationSec = get().durationSec + samples.length / sampleRate;
        set({ durationSec, levels: [...get().levels, measureLevel(samples)] });
        restartBufferTimer();
        if (durationSec < MIN_RECORDING_SEC || (!isStopRequested && durationSec < MAX_RECORDING_SEC)) return;
        releaseMicrophone(null);
        onRecorded(encodeRecording(chunks, sampleRate));
      }

      try {
        await microphone.start(addBuffer, signal);
        if (signal.aborted) return;
        set({ phase: 'recording' });
        restartBufferTimer();
      } catch (error) {
        if (signal.aborted) return;
        const isDenied = getErrorCode(error) === 'accessDenied';
        releaseMicrophone(isDenied ? null : 'unavailable');
        if (isDenied) onDenied();
        else logError('Starting the microphone', error);
      }
    }

    return {
      phase: 'idle',
      durationSec: 0,
      levels: [],
      problem: null,
      start,
      stop() {
        isStopRequested = true;
      },
      interrupt() {
        if (get().phase !== 'idle') releaseMicrophone('interrupted');
      },
    };
  });
}
