import { createTone } from '@/tests/support/speech/createWave';

import { resampleAudio } from './resampleAudio';

/** One percent of a tone's amplitude. */
const TOLERANCE = 100;

/** The filter sees silence beyond both ends, so the samples there differ. */
function trimEdges(samples: Int16Array): number[] {
  return [...samples.subarray(50, -50)];
}

test.each([8_000, 22_050, 44_100, 48_000])('a tone at %i Hz becomes the same tone at 16 kHz', (inputRate) => {
  const expectedSamples = trimEdges(createTone(1000, 1));
  const samples = trimEdges(resampleAudio(createTone(1000, 1, inputRate), inputRate, 16_000));
  const errors = samples.map((sample, index) => Math.abs(sample - expectedSamples[index]!));
  expect(Math.max(...errors)).toBeLessThan(TOLERANCE);
});

test('a tone that the output rate cannot hold is removed and does not alias', () => {
  const samples = trimEdges(resampleAudio(createTone(11_000, 1, 48_000), 48_000, 16_000));
  expect(Math.max(...samples)).toBeLessThan(TOLERANCE);
});

test('the overshoot after a full-scale step is clipped and does not wrap', () => {
  const samples = resampleAudio(new Int16Array(4800).fill(32_767), 48_000, 16_000);
  expect(Math.min(...samples)).toBeGreaterThan(0);
});
