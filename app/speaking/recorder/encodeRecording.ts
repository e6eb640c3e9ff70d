import { WaveFile } from 'wavefile';

import { MAX_RECORDING_SEC } from '@/domain/speaking/recordingLimits';

import { SAMPLE_RATE } from './Microphone.types';

const MAX_SAMPLE_VALUE = 0x7fff;

/** Returns a mono 16-bit WAV file at SAMPLE_RATE, in base64. Audio past the longest recording is dropped. */
export function encodeRecording(chunks: readonly Float32Array[], sampleRate: number): string {
  const samples = new Int16Array(chunks.reduce((sampleCount, chunk) => sampleCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(
      chunk.map((sample) => Math.max(-1, Math.min(1, sample)) * MAX_SAMPLE_VALUE),
      offset,
    );
    offset += chunk.length;
  }

  const wave = new WaveFile();
  wave.fromScratch(1, sampleRate, '16', samples.subarray(0, MAX_RECORDING_SEC * sampleRate));
  if (sampleRate !== SAMPLE_RATE) wave.toSampleRate(SAMPLE_RATE);
  return wave.toBase64();
}
