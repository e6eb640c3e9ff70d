import * as tf from '@tensorflow/tfjs-core';

import { appendDeltas, padFrames } from './frameContext';
import type { KaldiReader } from './KaldiReader';
import { applyBatchNorm, applyConvolution, readBatchNorm, readConvolution, readLinear } from './layers';

// The topology of the factorized time-delay network (TDNN-F) in vosk-model-small-en-us-0.15.
const INPUT_SIZE = 150;
const HIDDEN_SIZE = 640;
const BOTTLENECK_SIZE = 96;
const PREFINAL_SIZE = 192;
const FULL_RATE_BLOCK_NUMBERS = [2, 3, 4];
const SUBSAMPLED_BLOCK_NUMBERS = [5, 6, 7, 8, 9, 10, 11, 12];
const SUBSAMPLING_FACTOR = 3;
const BYPASS_SCALE = 0.75;
/** The input frames that the convolutions consume before the first output frame and after the last. */
const LEFT_CONTEXT = 24;
const RIGHT_CONTEXT = 12;
/** WASM memory never shrinks, so a long recording is evaluated in chunks. The result is the same. */
const CHUNK_FRAME_COUNT = 300 * SUBSAMPLING_FACTOR;

type Network = ReturnType<typeof readNetwork>;
type Block = ReturnType<typeof readBlock>;

function readBlock(reader: KaldiReader, blockNumber: number) {
  return {
    bottleneck: readConvolution(reader, `tdnnf${blockNumber}.linear`, HIDDEN_SIZE),
    expansion: readConvolution(reader, `tdnnf${blockNumber}.affine`, BOTTLENECK_SIZE),
    norm: readBatchNorm(reader, `tdnnf${blockNumber}.batchnorm`),
  };
}

/** Reads the components in file order. The cross-entropy head is used because it outputs posteriors. */
export function readNetwork(reader: KaldiReader) {
  return tf.tidy(() => ({
    deltaNorm: readBatchNorm(reader, 'delta'),
    input: readConvolution(reader, 'tdnn1.affine', INPUT_SIZE),
    inputNorm: readBatchNorm(reader, 'tdnn1.batchnorm'),
    fullRateBlocks: FULL_RATE_BLOCK_NUMBERS.map((blockNumber) => readBlock(reader, blockNumber)),
    subsampledBlocks: SUBSAMPLED_BLOCK_NUMBERS.map((blockNumber) => readBlock(reader, blockNumber)),
    prefinal: readLinear(reader, 'prefinal-l'),
    headExpansion: readConvolution(reader, 'prefinal-xent.affine', PREFINAL_SIZE),
    headExpansionNorm: readBatchNorm(reader, 'prefinal-xent.batchnorm1'),
    headBottleneck: readLinear(reader, 'prefinal-xent.linear'),
    headBottleneckNorm: readBatchNorm(reader, 'prefinal-xent.batchnorm2'),
    output: readConvolution(reader, 'output-xent.affine', PREFINAL_SIZE),
  }));
}

/** Returns [frame, pdf] posteriors, one frame for every SUBSAMPLING_FACTOR frames of `mfcc`. */
export function computePdfPosteriors(network: Network, mfcc: tf.Tensor2D, ivector: number[]): tf.Tensor2D {
  return tf.tidy(() => {
    const frameCount = mfcc.shape[0];
    const input = createInput(network, mfcc, ivector);
    const chunks = [];
    for (let start = 0; start < frameCount; start += CHUNK_FRAME_COUNT) {
      const inputFrameCount = LEFT_CONTEXT + Math.min(CHUNK_FRAME_COUNT, frameCount - start) + RIGHT_CONTEXT;
      chunks.push(applyLayers(network, tf.slice(input, start, inputFrameCount)));
    }
    return tf.concat(chunks);
  });
}

function createInput(network: Network, mfcc: tf.Tensor2D, ivector: number[]): tf.Tensor2D {
  const paddedMfcc = padFrames(mfcc, LEFT_CONTEXT, RIGHT_CONTEXT);
  const deltas = applyBatchNorm(appendDeltas(paddedMfcc), network.deltaNorm);
  return tf.concat([deltas, tf.tile(tf.tensor2d([ivector]), [deltas.shape[0], 1])], 1);
}

function applyLayers(network: Network, input: tf.Tensor2D): tf.Tensor2D {
  return tf.tidy(() => {
    const hidden = applyBatchNorm(applyConvolution(input, network.input, 'relu'), network.inputNorm);
    const fullRateFrames = network.fullRateBlocks.reduce(applyBlock, hidden);
    const keptIndices = tf.range(0, fullRateFrames.shape[0], SUBSAMPLING_FACTOR, 'int32');
    const frames = network.subsampledBlocks.reduce(applyBlock, tf.gather(fullRateFrames, keptIndices));
    return tf.softmax(applyHead(network, frames));
  });
}

function applyBlock(frames: tf.Tensor2D, { bottleneck, expansion, norm }: Block): tf.Tensor2D {
  return tf.tidy(() => {
    const output = applyBatchNorm(
      applyConvolution(applyConvolution(frames, bottleneck), expansion, 'relu'),
      norm,
    );
    // The bottleneck looks back in time and the expansion looks ahead.
    const leftContext = bottleneck.filter.shape[1] - 1;
    const bypass = tf.slice(frames, leftContext, output.shape[0]);
    return tf.add<tf.Tensor2D>(output, tf.mul(bypass, BYPASS_SCALE));
  });
}

function applyHead(network: Network, frames: tf.Tensor2D): tf.Tensor2D {
  const expanded = applyConvolution(
    applyConvolution(frames, network.prefinal),
    network.headExpansion,
    'relu',
  );
  const narrowed = applyConvolution(
    applyBatchNorm(expanded, network.headExpansionNorm),
    network.headBottleneck,
  );
  return applyConvolution(applyBatchNorm(narrowed, network.headBottleneckNorm), network.output);
}
