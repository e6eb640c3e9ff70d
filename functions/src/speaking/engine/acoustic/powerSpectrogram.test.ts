import { createTone } from '@/tests/support/speech/createWave';

import { computePowerSpectrogram, FREQUENCY_BIN_COUNT } from './powerSpectrogram';

test('returns 98 whole frames for one second', () => {
  expect(computePowerSpectrogram(new Float32Array(16_000))).toHaveLength(98 * FREQUENCY_BIN_COUNT);
});

test('peaks in the bin of a tone', () => {
  const powers = computePowerSpectrogram(Float32Array.from(createTone(1000, 0.025)));
  expect(powers.indexOf(Math.max(...powers))).toBe((1000 / 8000) * FREQUENCY_BIN_COUNT);
});

test('ignores a DC offset', () => {
  expect(Math.max(...computePowerSpectrogram(new Float32Array(400).fill(5000)))).toBeCloseTo(0);
});
