import { tensor1d, tensor2d, tensor4d } from '@tensorflow/tfjs-core';

import { initializeTensorBackend } from './initializeTensorBackend';
import { applyBatchNorm, applyConvolution } from './layers';

const createDifference = () => ({ filter: tensor4d([-1, 1], [1, 2, 1, 1]), bias: tensor1d([1]) });

beforeAll(initializeTensorBackend);

test('convolves consecutive frames and adds the bias', () => {
  expect(applyConvolution(tensor2d([[1], [5], [2]]), createDifference()).arraySync()).toEqual([[5], [-2]]);
});

test('rectifies on request', () => {
  expect(applyConvolution(tensor2d([[5], [2]]), createDifference(), 'relu').arraySync()).toEqual([[0]]);
});

test('scales and offsets each column', () => {
  const norm = { scale: tensor1d([2, 3]), offset: tensor1d([1, -1]) };
  expect(applyBatchNorm(tensor2d([[1, 1]]), norm).arraySync()).toEqual([[3, 2]]);
});
