import { initializeTensorBackend } from './initializeTensorBackend';
import { computeMfcc } from './mfcc';

const chirp = Int16Array.from({ length: 400 }, (_, index) => 10_000 * Math.sin(index ** 2 / 255));

beforeAll(initializeTensorBackend);

test('returns 40 coefficients every 10 ms', () => {
  expect(computeMfcc(new Int16Array(16_000)).shape).toEqual([98, 40]);
});

test('keeps digital silence at the level of the dither', () => {
  const [energy] = computeMfcc(new Int16Array(400)).arraySync()[0]!;
  expect(energy).toBeGreaterThan(0);
});

test('moves only the first coefficient when the amplitude doubles', () => {
  const [quiet, loud] = [chirp, chirp.map((sample) => 2 * sample)].map(
    (samples) => computeMfcc(samples).arraySync()[0]!,
  );
  const [energyChange, ...otherChanges] = loud!.map((value, order) => value - quiet![order]!);
  expect(energyChange).toBeCloseTo(Math.sqrt(40) * Math.log(4), 1);
  expect(Math.max(...otherChanges.map(Math.abs))).toBeLessThan(0.5);
});
