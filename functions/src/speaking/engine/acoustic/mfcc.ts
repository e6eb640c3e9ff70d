import * as tf from '@tensorflow/tfjs-core';

import { createMelFilterbank, MEL_BIN_COUNT } from './melFilterbank';
import { computePowerSpectrogram, FREQUENCY_BIN_COUNT } from './powerSpectrogram';

const LIFTER = 22;
const MIN_MEL_ENERGY = 1e-7;
/** Uniform noise of this amplitude has unit variance. */
const DITHER_AMPLITUDE = Math.sqrt(3);
const DITHER_SEED = 1;

const MEL_FILTERBANK = createMelFilterbank();

/** An orthonormal DCT-II with sinusoidal liftering, as [mel bin][coefficient]. */
const CEPSTRAL_TRANSFORM = Array.from({ length: MEL_BIN_COUNT }, (_, melBin) =>
  Array.from({ length: MEL_BIN_COUNT }, (_, order) => {
    const normalization = Math.sqrt((order === 0 ? 1 : 2) / MEL_BIN_COUNT);
    const lifterGain = 1 + (LIFTER / 2) * Math.sin((Math.PI * order) / LIFTER);
    return normalization * lifterGain * Math.cos((Math.PI * order * (melBin + 0.5)) / MEL_BIN_COUNT);
  }),
);

/** Returns [frame, coefficient] mel-frequency cepstral coefficients, one frame every 10 ms. */
export function computeMfcc(samples: Int16Array): tf.Tensor2D {
  return tf.tidy(() => {
    const powers = computePowerSpectrogram(addDither(samples));
    const spectrogram = tf.tensor2d(powers, [powers.length / FREQUENCY_BIN_COUNT, FREQUENCY_BIN_COUNT]);
    const melEnergies = tf.matMul(spectrogram, MEL_FILTERBANK);
    return tf.matMul<tf.Tensor2D>(tf.log(tf.maximum(melEnergies, MIN_MEL_ENERGY)), CEPSTRAL_TRANSFORM);
  });
}

/** The model was trained with dither, so digital silence would be outside its input range. */
function addDither(samples: Int16Array): Float32Array {
  const dither = tf.randomUniform(
    [samples.length],
    -DITHER_AMPLITUDE,
    DITHER_AMPLITUDE,
    'float32',
    DITHER_SEED,
  );
  return tf.add(new Float32Array(samples), dither).dataSync<'float32'>();
}
