import fc from 'fast-check';
import { WaveFile } from 'wavefile';

import { getErrorCode } from '@/domain/AppError';
import { createTone, createWave } from '@/tests/support/speech/createWave';

import { readRecording } from './readRecording';

const tone = createTone(440, 1);

function countUpwardCrossings(samples: Int16Array): number {
  return samples.filter((sample, index) => sample >= 0 && samples[index - 1]! < 0).length;
}

test('returns the samples of a 16 kHz mono file unchanged', () => {
  expect(readRecording(createWave([tone]))).toEqual({ samples: tone, durationSec: 1 });
});

test('reads a big-endian file', () => {
  const wave = new WaveFile(createWave([tone]));
  wave.toRIFX();
  expect(readRecording(wave.toBuffer()).samples).toEqual(tone);
});

test('averages the channels of a stereo file', () => {
  const { samples } = readRecording(
    createWave([new Int16Array(16_000).fill(100), new Int16Array(16_000).fill(300)]),
  );
  expect(samples).toEqual(new Int16Array(16_000).fill(200));
});

test.each([8_000, 44_100, 48_000])('keeps the duration and the pitch of a %i Hz file', (sampleRate) => {
  const { samples } = readRecording(createWave([createTone(440, 1, sampleRate)], { sampleRate }));
  expect(Math.abs(samples.length - 16_000)).toBeLessThanOrEqual(1);
  expect(Math.abs(countUpwardCrossings(samples) - 440)).toBeLessThanOrEqual(3);
});

test('accepts a recording that overruns 60 s by one buffer', () => {
  expect(readRecording(createWave([new Int16Array(961_600)])).durationSec).toBe(60.1);
});

test.each([
  ['an empty file', () => new Uint8Array(), 'is empty'],
  ['an Ogg file', () => Buffer.from('OggS'.padEnd(500)), 'not a WAV file'],
  ['a truncated header', () => createWave([tone]).subarray(0, 20), 'not a WAV file'],
  ['truncated samples', () => createWave([tone]).subarray(0, 30_044), 'truncated: it has 30000 of 32000'],
  ['a header with no samples', () => createWave([[]]), 'lasts 0.0 s'],
  ['half a second', () => createWave([new Int16Array(8_000)]), 'lasts 0.5 s'],
  ['61 seconds', () => createWave([new Int16Array(976_000)]), 'lasts 61.0 s'],
  ['13 MB', () => new Uint8Array(13_000_000), 'the maximum is'],
  ['8-bit samples', () => createWave([new Uint8Array(16_000)], { bitDepth: '8' }), 'expected 16-bit PCM'],
  ['three channels', () => createWave([tone, tone, tone]), 'has 3 channels'],
  ['4 kHz', () => createWave([tone], { sampleRate: 4_000 }), 'sample rate of 4000 Hz'],
])('refuses %s and names the cause', (_, createBytes, cause) => {
  expect(() => readRecording(createBytes())).toThrow(
    expect.objectContaining({ code: 'invalidInput', message: expect.stringContaining(cause) }),
  );
});

test('reads or refuses a file with any one corrupt header byte', () => {
  const wave = createWave([tone]);
  const getOutcome = (bytes: Uint8Array) => {
    try {
      return readRecording(bytes).samples.length > 0 ? 'read' : 'empty';
    } catch (error) {
      return getErrorCode(error);
    }
  };
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), (index, byte) => {
      expect(['read', 'invalidInput']).toContain(getOutcome(wave.with(index, byte)));
    }),
    { seed: 1, numRuns: 100 },
  );
});
