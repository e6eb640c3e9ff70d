import { WaveFile } from 'wavefile';

interface WaveOptions {
  sampleRate?: number;
  bitDepth?: string;
}

/** Encodes one array of samples for each channel as a WAV file. */
export function createWave(
  channels: ArrayLike<number>[],
  { sampleRate = 16_000, bitDepth = '16' }: WaveOptions = {},
): Uint8Array {
  const wave = new WaveFile();
  wave.fromScratch(channels.length, sampleRate, bitDepth, channels.length === 1 ? channels[0]! : channels);
  return wave.toBuffer();
}

export function createTone(frequency: number, durationSec: number, sampleRate = 16_000): Int16Array {
  return Int16Array.from(
    { length: durationSec * sampleRate },
    (_, index) => 10_000 * Math.sin((2 * Math.PI * frequency * index) / sampleRate),
  );
}
