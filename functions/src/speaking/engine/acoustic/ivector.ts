import * as tf from '@tensorflow/tfjs-core';
import { Matrix, solve } from 'ml-matrix';

import type { KaldiReader } from './KaldiReader';

/** Adjacent frames are correlated, so each counts as this fraction of an observation. */
const FRAME_WEIGHT = 0.1;
/** The observation count above which a longer recording no longer outweighs the prior. */
const MAX_OBSERVATION_COUNT = 100;

/** Models a speaker's Gaussian means as M·w, where w is the i-vector and S is a Gaussian's covariance. */
type IvectorExtractor = {
  /** S⁻¹M, as [Gaussian and feature dimension, i-vector dimension]. */
  linearTerms: tf.Tensor2D;
  /** MᵀS⁻¹M, as [Gaussian, i-vector dimension squared]. */
  quadraticTerms: tf.Tensor2D;
  /** The prior mean of the first i-vector dimension; that of the others is 0. */
  priorOffset: number;
};

export function readIvectorExtractor(reader: KaldiReader): IvectorExtractor {
  return tf.tidy(() => {
    const gaussianCount = reader.seek('<M>').readInteger();
    const projections = tf.stack(Array.from({ length: gaussianCount }, () => reader.readMatrix()));
    reader.seek('<SigmaInv>');
    const precisions = tf.stack(Array.from({ length: gaussianCount }, () => reader.readSymmetricMatrix()));
    const linearTerms = tf.matMul<tf.Tensor3D>(precisions, projections);
    return {
      linearTerms: tf.reshape<tf.Rank.R2>(linearTerms, [-1, linearTerms.shape[2]]),
      quadraticTerms: tf.reshape<tf.Rank.R2>(tf.matMul(projections, linearTerms, true), [gaussianCount, -1]),
      priorOffset: reader.seek('<IvectorOffset>').readFloat(),
    };
  });
}

/**
 * Returns the maximum a posteriori i-vector less its prior mean: a summary of the voice and the microphone.
 * `features` is [frame, dimension] and `gaussianPosteriors` is [frame, Gaussian].
 */
export function estimateIvector(
  extractor: IvectorExtractor,
  features: tf.Tensor2D,
  gaussianPosteriors: tf.Tensor2D,
): number[] {
  return tf.tidy(() => {
    const frameWeight = Math.min(FRAME_WEIGHT, MAX_OBSERVATION_COUNT / features.shape[0]);
    const weights = tf.mul(tf.transpose(gaussianPosteriors), frameWeight);
    const counts = tf.reshape(tf.sum(weights, 1), [1, -1]);
    const featureSums = tf.reshape(tf.matMul(weights, features), [1, -1]);

    const dimension = extractor.linearTerms.shape[1];
    const priorMean = Matrix.zeros(dimension, 1).set(0, 0, extractor.priorOffset);
    const quadratic = tf.matMul(counts, extractor.quadraticTerms).dataSync();
    const linear = tf.matMul(featureSums, extractor.linearTerms).dataSync();
    const precision = Matrix.from1DArray(dimension, dimension, quadratic).add(Matrix.eye(dimension));
    return solve(precision, Matrix.columnVector(linear).add(priorMean)).sub(priorMean).to1DArray();
  });
}
