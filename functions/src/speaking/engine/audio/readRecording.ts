import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import {
  MAX_RECORDING_BYTES,
  MAX_RECORDING_SEC,
  MIN_RECORDING_SEC,
  SAMPLE_RATE,
} from '@/domain/speaking/recordingLimits';
import { resampleAudio } from '@/domain/speaking/resampleAudio';

import type { Recording } from './Recording';

/** A recorder stops on a buffer boundary, so its output can miss either limit by up to this much. */
const DURATION_TOLERANCE_SEC = 0.25;
const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 48_000;
const BYTES_PER_SAMPLE = 2;

const PCM_FORMAT = 1;
const EXTENSIBLE_FORMAT = 0xfffe;

/** The fields of a parsed WaveFile, which wavefile types only as `object`. */
const waveFieldsSchema = z.object({
  container: z.string(),
  fmt: z.object({
    audioFormat: z.number(),
    numChannels: z.number(),
    sampleRate: z.number(),
    bitsPerSample: z.number(),
  }),
  data: z.object({ chunkSize: z.number(), samples: z.custom<Uint8Array>() }),
});

type WaveFields = z.infer<typeof waveFieldsSchema>;

/** Decodes a 16-bit PCM WAV file to mono at SAMPLE_RATE. Throws `invalidInput` for any other input. */
export function readRecording(bytes: Uint8Array): Recording {
  const wave = waveFieldsSchema.parse(parseWave(bytes));
  const { fmt: format, data } = wave;
  checkFormat(format);
  if (data.samples.length < data.chunkSize) {
    refuse(`is truncated: it has ${data.samples.length} of ${data.chunkSize} declared data bytes`);
  }
  const durationSec = data.chunkSize / BYTES_PER_SAMPLE / format.numChannels / format.sampleRate;
  checkDuration(durationSec);

  return { samples: resampleAudio(mixToMono(wave), format.sampleRate, SAMPLE_RATE), durationSec };
}

function refuse(cause: string): never {
  throw new AppError('invalidInput', `The recording ${cause}.`);
}

function parseWave(bytes: Uint8Array): WaveFile {
  if (bytes.length === 0) refuse('is empty');
  if (bytes.length > MAX_RECORDING_BYTES)
    refuse(`has ${bytes.length} bytes; the maximum is ${MAX_RECORDING_BYTES}`);
  try {
    return new WaveFile(bytes);
  } catch (error) {
    throw new AppError('invalidInput', 'The recording is not a WAV file.', { cause: error });
  }
}

function checkFormat({ audioFormat, bitsPerSample, numChannels, sampleRate }: WaveFields['fmt']): void {
  if (![PCM_FORMAT, EXTENSIBLE_FORMAT].includes(audioFormat) || bitsPerSample !== 16) {
    refuse(`has format ${audioFormat} with ${bitsPerSample} bits per sample; expected 16-bit PCM`);
  }
  if (numChannels !== 1 && numChannels !== 2) refuse(`has ${numChannels} channels; expected 1 or 2`);
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    refuse(`has a sample rate of ${sampleRate} Hz; expected ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE} Hz`);
  }
}

function checkDuration(durationSec: number): void {
  const isTooShort = durationSec < MIN_RECORDING_SEC - DURATION_TOLERANCE_SEC;
  const isTooLong = durationSec > MAX_RECORDING_SEC + DURATION_TOLERANCE_SEC;
  if (isTooShort || isTooLong) {
    refuse(`lasts ${durationSec.toFixed(1)} s; expected ${MIN_RECORDING_SEC} to ${MAX_RECORDING_SEC} s`);
  }
}

/** Reads the bytes directly, because wavefile's `getSamples` decodes through a slow general parser. */
function mixToMono({ container, fmt: { numChannels }, data: { samples: bytes } }: WaveFields): Int16Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const isLittleEndian = container !== 'RIFX';
  const bytesPerFrame = BYTES_PER_SAMPLE * numChannels;
  const samples = new Int16Array(Math.floor(bytes.length / bytesPerFrame));
  for (let index = 0; index < samples.length; index++) {
    // In a mono file the first channel is also the last.
    const firstChannel = view.getInt16(index * bytesPerFrame, isLittleEndian);
    const lastChannel = view.getInt16((index + 1) * bytesPerFrame - BYTES_PER_SAMPLE, isLittleEndian);
    samples[index] = (firstChannel + lastChannel) / 2;
  }
  return samples;
}
