import * as tf from '@tensorflow/tfjs-core';

import { spliceFrames } from './frameContext';
import type { KaldiReader } from './KaldiReader';

const SPLICE_CONTEXT = 3;

/** The universal background model: a diagonal Gaussian mixture over LDA-projected MFCCs. */
type BackgroundModel = {
  /** [spliced coefficient, dimension] */
  ldaWeights: tf.Tensor2D;
  ldaBias: tf.Tensor1D;
  /** [dimension and squared dimension, Gaussian] */
  gaussianWeights: tf.Tensor2D;
  gaussianBias: tf.Tensor1D;
};

export function readBackgroundModel(ldaReader: KaldiReader, mixtureReader: KaldiReader): BackgroundModel {
  return tf.tidy(() => {
    const lda = tf.transpose(ldaReader.readMatrix());
    const biasRow = lda.shape[0] - 1;
    const gaussianBias = mixtureReader.seek('<GCONSTS>').readVector();
    const linearWeights = mixtureReader.seek('<MEANS_INVVARS>').readMatrix();
    const quadraticWeights = tf.mul<tf.Tensor2D>(mixtureReader.seek('<INV_VARS>').readMatrix(), -0.5);
    return {
      ldaWeights: tf.slice(lda, 0, biasRow),
      ldaBias: tf.squeeze<tf.Tensor1D>(tf.slice(lda, biasRow, 1), [0]),
      gaussianWeights: tf.transpose(tf.concat([linearWeights, quadraticWeights], 1)),
      gaussianBias,
    };
  });
}

/** Returns the [frame, dimension] projection of `mfcc` into the space of the mixture. */
export function projectFeatures(model: BackgroundModel, mfcc: tf.Tensor2D): tf.Tensor2D {
  return tf.tidy(() =>
    tf.add<tf.Tensor2D>(tf.matMul(spliceFrames(mfcc, SPLICE_CONTEXT), model.ldaWeights), model.ldaBias),
  );
}

/** Returns the [frame, Gaussian] log-likelihoods of `mfcc` after cepstral mean normalization. */
export function computeGaussianLogLikelihoods(model: BackgroundModel, mfcc: tf.Tensor2D): tf.Tensor2D {
  return tf.tidy(() => {
    const features = projectFeatures(model, tf.sub(mfcc, tf.mean(mfcc, 0)));
    const terms = tf.concat([features, tf.square(features)], 1);
    return tf.add<tf.Tensor2D>(tf.matMul(terms, model.gaussianWeights), model.gaussianBias);
  });
}
