import { tensor2d } from '@tensorflow/tfjs-core';

import { appendDeltas, padFrames, spliceFrames } from './frameContext';
import { initializeTensorBackend } from './initializeTensorBackend';

const createFrames = (...values: number[]) => tensor2d(values, [values.length, 1]);

beforeAll(initializeTensorBackend);

test('pads with copies of the edge frames', () => {
  expect(padFrames(createFrames(1, 2), 2, 1).arraySync().flat()).toEqual([1, 1, 1, 2, 2]);
});

test('splices neighbors in time order', () => {
  expect(spliceFrames(createFrames(1, 2, 3), 1).arraySync()[1]).toEqual([1, 2, 3]);
});

test('appends the first and second differences', () => {
  expect(appendDeltas(createFrames(0, 1, 4, 9, 16)).arraySync()[2]).toEqual([4, 9 - 1, 16 + 0 - 2 * 4]);
});
