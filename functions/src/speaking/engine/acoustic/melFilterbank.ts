import { SAMPLE_RATE } from '@/domain/speaking/recordingLimits';

import { FFT_SIZE, FREQUENCY_BIN_COUNT } from './powerSpectrogram';

export const MEL_BIN_COUNT = 40;
const LOW_FREQUENCY = 20;
const HIGH_FREQUENCY = 7600;

function convertToMel(frequency: number): number {
  return 1127 * Math.log(1 + frequency / 700);
}

/** Returns the weights of triangular filters evenly spaced in mel, as [frequency bin][mel bin]. */
export function createMelFilterbank(): number[][] {
  const lowMel = convertToMel(LOW_FREQUENCY);
  const melStep = (convertToMel(HIGH_FREQUENCY) - lowMel) / (MEL_BIN_COUNT + 1);
  return Array.from({ length: FREQUENCY_BIN_COUNT }, (_, frequencyBin) => {
    const frequency = (frequencyBin * SAMPLE_RATE) / FFT_SIZE;
    const position = (convertToMel(frequency) - lowMel) / melStep - 1;
    return Array.from({ length: MEL_BIN_COUNT }, (_, melBin) => Math.max(0, 1 - Math.abs(position - melBin)));
  });
}
