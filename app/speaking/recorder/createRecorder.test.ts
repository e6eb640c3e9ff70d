import { WaveFile } from 'wavefile';

import { createRecorder } from './createRecorder';
import type { Microphone } from './Microphone.types';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRecorder(sampleRate = 16_000) {
  const start = jest.fn<Promise<void>, Parameters<Microphone['start']>>();
  const onRecorded = jest.fn();
  const recorder = createRecorder({ start });
  await recorder.getState().start({ onRecorded, onDenied: jest.fn() });
  const [onBuffer, signal] = start.mock.calls[0]!;

  return {
    getState: recorder.getState,
    signal,
    onRecorded,
    emitAudio: (durationSec: number, sample = 0.5) =>
      onBuffer({ samples: new Float32Array(durationSec * sampleRate).fill(sample), sampleRate }),
    readWave: () => new WaveFile(Buffer.from(onRecorded.mock.calls[0][0], 'base64')),
  };
}

test('a stop before one second waits for the minimum length', async () => {
  const recorder = await startRecorder();
  recorder.getState().stop();
  recorder.emitAudio(0.5);
  expect(recorder.onRecorded).not.toHaveBeenCalled();
  recorder.emitAudio(0.5);
  expect(recorder.readWave().getSamples(true)).toHaveLength(16_000);
});

test('it stops by itself at exactly 60 seconds', async () => {
  const recorder = await startRecorder();
  recorder.emitAudio(60.5);
  expect(recorder.signal.aborted).toBe(true);
  expect(recorder.readWave().getSamples(true)).toHaveLength(60 * 16_000);
});

test('audio at 48 kHz is sent as mono 16-bit at 16 kHz', async () => {
  const recorder = await startRecorder(48_000);
  recorder.getState().stop();
  recorder.emitAudio(1);
  expect(recorder.readWave().fmt).toMatchObject({ sampleRate: 16_000, numChannels: 1, bitsPerSample: 16 });
});

test('a sample beyond full scale is clipped and does not wrap', async () => {
  const recorder = await startRecorder();
  recorder.getState().stop();
  recorder.emitAudio(1, 1.2);
  expect(recorder.readWave().getSample(0)).toBe(32_767);
});

test('the level runs from 0 for silence to 1 for full scale', async () => {
  const recorder = await startRecorder();
  recorder.emitAudio(0.1, 0);
  recorder.emitAudio(0.1, 1);
  expect(recorder.getState().levels).toEqual([0, 1]);
});

test('a stream that stops delivering, as in a call, is an interruption', async () => {
  const recorder = await startRecorder();
  recorder.emitAudio(2);
  jest.runOnlyPendingTimers();
  expect(recorder.getState()).toMatchObject({ phase: 'idle', problem: 'interrupted' });
  expect(recorder.signal.aborted).toBe(true);
});

test('a microphone that another app holds is reported as unavailable', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const recorder = createRecorder({ start: () => Promise.reject(new Error('The microphone is in use.')) });
  await recorder.getState().start({ onRecorded: jest.fn(), onDenied: jest.fn() });
  expect(recorder.getState()).toMatchObject({ phase: 'idle', problem: 'unavailable' });
});
