import * as tf from '@tensorflow/tfjs-core';

/** Repeats the first frame `leftCount` times and the last frame `rightCount` times. */
export function padFrames(frames: tf.Tensor2D, leftCount: number, rightCount: number): tf.Tensor2D {
  const lastIndex = frames.shape[0] - 1;
  const indices = Int32Array.from({ length: leftCount + frames.shape[0] + rightCount }, (_, index) =>
    Math.min(Math.max(index - leftCount, 0), lastIndex),
  );
  return tf.gather(frames, indices);
}

/** Returns a function that gives `frames` shifted in time by an offset of up to `maxOffset` frames. */
function createFrameShifter(frames: tf.Tensor2D, maxOffset: number): (offset: number) => tf.Tensor2D {
  const paddedFrames = padFrames(frames, maxOffset, maxOffset);
  return (offset) => tf.slice(paddedFrames, maxOffset + offset, frames.shape[0]);
}

/** Concatenates each frame with its `context` neighbors on both sides, earliest first. */
export function spliceFrames(frames: tf.Tensor2D, context: number): tf.Tensor2D {
  return tf.tidy(() => {
    const shift = createFrameShifter(frames, context);
    const neighbors = Array.from({ length: 2 * context + 1 }, (_, index) => shift(index - context));
    return tf.concat(neighbors, 1);
  });
}

/** Concatenates each frame with its first and second differences over time. */
export function appendDeltas(frames: tf.Tensor2D): tf.Tensor2D {
  return tf.tidy(() => {
    const shift = createFrameShifter(frames, 2);
    const firstDeltas = tf.sub<tf.Tensor2D>(shift(1), shift(-1));
    const secondDeltas = tf.sub<tf.Tensor2D>(tf.add(shift(2), shift(-2)), tf.mul(frames, 2));
    return tf.concat([frames, firstDeltas, secondDeltas], 1);
  });
}
