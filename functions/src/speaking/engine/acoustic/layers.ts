import * as tf from '@tensorflow/tfjs-core';

import type { KaldiReader } from './KaldiReader';

/** A linear map over `width` consecutive frames. `filter` is [1, width, input size, output size]. */
type Convolution = { filter: tf.Tensor4D; bias: tf.Tensor1D | undefined };

type BatchNorm = { scale: tf.Tensor1D; offset: tf.Tensor1D };

function seekComponent(reader: KaldiReader, name: string): KaldiReader {
  return reader.seek(`<ComponentName> ${name}`);
}

function createFilter(weights: tf.Tensor2D, inputSize: number): tf.Tensor4D {
  return tf.reshape(tf.transpose(weights), [1, -1, inputSize, weights.shape[0]]);
}

/** Reads an affine or TDNN component. Its width is the ratio of its weight columns to `inputSize`. */
export function readConvolution(reader: KaldiReader, name: string, inputSize: number): Convolution {
  const filter = createFilter(seekComponent(reader, name).seek('<LinearParams>').readMatrix(), inputSize);
  const bias = reader.seek('<BiasParams>').readVector();
  return { filter, bias: bias.size > 0 ? bias : undefined };
}

export function readLinear(reader: KaldiReader, name: string): Convolution {
  const weights = seekComponent(reader, name).seek('<Params>').readMatrix();
  return { filter: createFilter(weights, weights.shape[1]), bias: undefined };
}

export function readBatchNorm(reader: KaldiReader, name: string): BatchNorm {
  const epsilon = seekComponent(reader, name).seek('<Epsilon>').readFloat();
  const targetRms = reader.seek('<TargetRms>').readFloat();
  const mean = reader.seek('<StatsMean>').readVector();
  const variance = reader.seek('<StatsVar>').readVector();
  const scale = tf.mul<tf.Tensor1D>(tf.rsqrt(tf.add(variance, epsilon)), targetRms);
  return { scale, offset: tf.neg(tf.mul<tf.Tensor1D>(mean, scale)) };
}

/** Returns `width - 1` fewer frames than it is given. */
export function applyConvolution(
  frames: tf.Tensor2D,
  { filter, bias }: Convolution,
  activation: 'linear' | 'relu' = 'linear',
): tf.Tensor2D {
  const x = tf.expandDims<tf.Tensor3D>(frames, 0);
  return tf.squeeze(tf.fused.conv2d({ x, filter, bias, activation, strides: 1, pad: 'valid' }), [0]);
}

export function applyBatchNorm(frames: tf.Tensor2D, { scale, offset }: BatchNorm): tf.Tensor2D {
  return tf.add(tf.mul(frames, scale), offset);
}
