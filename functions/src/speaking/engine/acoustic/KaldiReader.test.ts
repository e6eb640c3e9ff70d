import { initializeTensorBackend } from './initializeTensorBackend';
import { KaldiReader } from './KaldiReader';

function createReader(...parts: (string | Int32Array | Float32Array | Float64Array)[]): KaldiReader {
  const buffers = parts.map((part) =>
    typeof part === 'string' ? Buffer.from(part) : Buffer.from(part.buffer),
  );
  return new KaldiReader(Buffer.concat([Buffer.from('\0B'), ...buffers]));
}

const encodeInteger = (value: number) => ['\x04', Int32Array.of(value)];

beforeAll(initializeTensorBackend);

test('seeks a whole token and not one that starts with it', () => {
  const reader = createReader('layer10 ', ...encodeInteger(10), 'layer1 ', ...encodeInteger(1));
  expect(reader.seek('layer1').readInteger()).toBe(1);
});

test('reads floats of either precision', () => {
  const reader = createReader('\x04', Float32Array.of(0.5), '\x08', Float64Array.of(0.1));
  expect([reader.readFloat(), reader.readFloat()]).toEqual([0.5, 0.1]);
});

test('reads a matrix in row-major order', () => {
  const reader = createReader('FM ', ...encodeInteger(2), ...encodeInteger(1), Float32Array.of(1, 2));
  expect(reader.readMatrix().arraySync()).toEqual([[1], [2]]);
});

test('mirrors the lower triangle of a symmetric matrix', () => {
  const reader = createReader('DP ', ...encodeInteger(2), Float64Array.of(1, 2, 3));
  expect(reader.readSymmetricMatrix().arraySync()).toEqual([
    [1, 2],
    [2, 3],
  ]);
});

test('names a missing token', () => {
  expect(() => createReader('<A> ').seek('<B>')).toThrow('Token <B> not found');
});

test('refuses a truncated vector', () => {
  expect(() => createReader('FV ', ...encodeInteger(3), Float32Array.of(1)).readVector()).toThrow(
    'Cannot read 12 bytes',
  );
});
