import FFT from 'fft.js';

const FRAME_LENGTH = 400;
const FRAME_SHIFT = 160;
const PREEMPHASIS = 0.97;
export const FFT_SIZE = 512;
export const FREQUENCY_BIN_COUNT = FFT_SIZE / 2;

/** The Povey window: a Hann window raised to the power 0.85. */
const WINDOW = Float64Array.from(
  { length: FRAME_LENGTH },
  (_, index) => (0.5 - 0.5 * Math.cos((2 * Math.PI * index) / (FRAME_LENGTH - 1))) ** 0.85,
);

/** Returns FREQUENCY_BIN_COUNT powers for each whole 25 ms frame, every 10 ms, in row-major order. */
export function computePowerSpectrogram(samples: Float32Array): Float32Array {
  const frameCount = Math.max(0, 1 + Math.floor((samples.length - FRAME_LENGTH) / FRAME_SHIFT));
  const powers = new Float32Array(frameCount * FREQUENCY_BIN_COUNT);
  const fft = new FFT(FFT_SIZE);
  const windowedFrame = new Float64Array(FFT_SIZE);
  const spectrum = new Float64Array(2 * FFT_SIZE);

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const start = frameIndex * FRAME_SHIFT;
    writeWindowedFrame(samples.subarray(start, start + FRAME_LENGTH), windowedFrame);
    fft.realTransform(spectrum, windowedFrame);
    for (let bin = 0; bin < FREQUENCY_BIN_COUNT; bin++) {
      const real = spectrum[2 * bin] ?? 0;
      const imaginary = spectrum[2 * bin + 1] ?? 0;
      powers[frameIndex * FREQUENCY_BIN_COUNT + bin] = real * real + imaginary * imaginary;
    }
  }
  return powers;
}

/** Removes the DC offset of `frame`, then applies pre-emphasis and the window. */
function writeWindowedFrame(frame: Float32Array, output: Float64Array): void {
  let offset = 0;
  for (let index = 0; index < FRAME_LENGTH; index++) offset += (frame[index] ?? 0) / FRAME_LENGTH;

  let previousSample = (frame[0] ?? 0) - offset;
  for (let index = 0; index < FRAME_LENGTH; index++) {
    const sample = (frame[index] ?? 0) - offset;
    output[index] = (sample - PREEMPHASIS * previousSample) * (WINDOW[index] ?? 0);
    previousSample = sample;
  }
}
