import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';

import { createRandom } from './random';

export const NOISE_KINDS = ['white', 'rumble', 'hum', 'beeps', 'clicks', 'bursts'] as const;

/** Returns seeded noise whose samples are at most `amplitude` in magnitude. */
export function createNoise(
  kind: (typeof NOISE_KINDS)[number],
  amplitude: number,
  sampleCount: number,
): Int16Array {
  const random = createRandom(kind);
  const getTone = (frequency: number, timeSec: number) => Math.sin(2 * Math.PI * frequency * timeSec);
  let lowPassed = 0;
  const generators = {
    white: () => random.pickSignedFraction(),
    rumble: () => (lowPassed = 0.98 * lowPassed + 0.02 * random.pickSignedFraction()),
    hum: (timeSec: number) => (getTone(60, timeSec) + getTone(120, timeSec) + getTone(180, timeSec)) / 3,
    beeps: (timeSec: number) => (timeSec % 0.5 < 0.25 ? getTone(880, timeSec) : 0),
    clicks: (timeSec: number) => (timeSec % 0.2 < 0.005 ? random.pickSignedFraction() : 0),
    bursts: (timeSec: number) => (timeSec % 0.7 > 0.4 ? random.pickSignedFraction() : 0),
  };
  return Int16Array.from(
    { length: sampleCount },
    (_, index) => amplitude * generators[kind](index / SAMPLE_RATE),
  );
}
