import { WaveFile } from 'wavefile';

import { MAX_RECORDING_SEC, SAMPLE_RATE } from '@/domain/speaking/recordingLimits';
import { resampleAudio } from '@/domain/speaking/resampleAudio';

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

  const keptSamples = samples.subarray(0, MAX_RECORDING_SEC * sampleRate);
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', resampleAudio(keptSamples, sampleRate, SAMPLE_RATE));
  return wave.toBase64();
}
