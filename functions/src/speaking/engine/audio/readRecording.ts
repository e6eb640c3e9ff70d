import { WaveFile } from 'wavefile';
import { z } from 'zod';

import { AppError } from '@/domain/AppError';
import { MAX_RECORDING_BYTES, MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '@/domain/speaking/recordingLimits';

import { type Recording, SAMPLE_RATE } from './Recording';

/** A recorder stops on a buffer boundary, so its output can miss either limit by up to this much. */
const DURATION_TOLERANCE_SEC = 0.25;
const MIN_SAMPLE_RATE = 8_000;
const MAX_SAMPLE_RATE = 48_000;
const BYTES_PER_SAMPLE = 2;

const PCM_FORMAT = 1;
const EXTENSIBLE_FORMAT = 0xfffe;

/** The fields of a parsed WaveFile, which wavefile types only as `object`. */
const waveFieldsSchema = z.object({
  fmt: z.object({
    audioFormat: z.number(),
    numChannels: z.number(),
    sampleRate: z.number(),
    bitsPerSample: z.number(),
  }),
  data: z.object({ chunkSize: z.number(), samples: z.custom<Uint8Array>() }),
});

type WaveFormat = z.infer<typeof waveFieldsSchema>['fmt'];

/** Decodes a 16-bit PCM WAV file to mono at SAMPLE_RATE. Throws `invalidInput` for any other input. */
export function readRecording(bytes: Uint8Array): Recording {
  const wave = parseWave(bytes);
  const { fmt: format, data } = waveFieldsSchema.parse(wave);
  checkFormat(format);
  if (data.samples.length < data.chunkSize) {
    refuse(`is truncated: it has ${data.samples.length} of ${data.chunkSize} declared data bytes`);
  }
  const durationSec = data.chunkSize / BYTES_PER_SAMPLE / format.numChannels / format.sampleRate;
  checkDuration(durationSec);

  const monoSamples = mixToMono(wave.getSamples(true), format.numChannels);
  return { samples: resample(monoSamples, format.sampleRate), durationSec };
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

function checkFormat({ audioFormat, bitsPerSample, numChannels, sampleRate }: WaveFormat): void {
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

function mixToMono(interleavedSamples: Float64Array, channelCount: number): Int16Array {
  if (channelCount === 1) return new Int16Array(interleavedSamples);
  return new Int16Array(Math.floor(interleavedSamples.length / 2)).map(
    (_, index) => ((interleavedSamples[2 * index] ?? 0) + (interleavedSamples[2 * index + 1] ?? 0)) / 2,
  );
}

function resample(samples: Int16Array, sampleRate: number): Int16Array {
  if (sampleRate === SAMPLE_RATE) return samples;
  const wave = new WaveFile();
  wave.fromScratch(1, sampleRate, '16', samples);
  wave.toSampleRate(SAMPLE_RATE);
  return new Int16Array(wave.getSamples(true));
}
