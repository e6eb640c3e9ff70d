import { fill, tensor2d } from '@tensorflow/tfjs-core';

import { initializeTensorBackend } from './initializeTensorBackend';
import { estimateIvector } from './ivector';

/** With one unit Gaussian and M = 1, the i-vector is the frames' mean, shrunk toward the prior mean of 2. */
function estimateForConstantFrames(value: number, frameCount: number): number {
  const extractor = { linearTerms: tensor2d([[1]]), quadraticTerms: tensor2d([[1]]), priorOffset: 2 };
  return estimateIvector(extractor, fill([frameCount, 1], value), fill([frameCount, 1], 1))[0]!;
}

beforeAll(initializeTensorBackend);

test('is zero for frames at the prior mean', () => {
  expect(estimateForConstantFrames(2, 50)).toBeCloseTo(0);
});

test('weighs ten frames as much as the prior', () => {
  expect(estimateForConstantFrames(6, 10)).toBeCloseTo((6 - 2) / 2);
});

test('stops gaining confidence after 1,000 frames', () => {
  expect(estimateForConstantFrames(6, 5000)).toBeCloseTo(estimateForConstantFrames(6, 1000), 3);
});
