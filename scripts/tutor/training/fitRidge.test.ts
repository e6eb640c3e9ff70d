import { fitRidge } from './fitRidge';

const rows = [
  [0, 0],
  [1, 0],
  [0, 1],
  [1, 1],
].map((values) => ({ indexes: [0, 1], values }));
const targets = [5, 7, 2, 4];

it('recovers the weights of a linear target when the penalty is negligible', () => {
  expect([...fitRidge(rows, targets, Float64Array.of(1e-9, 1e-9))]).toEqual([
    expect.closeTo(2),
    expect.closeTo(-3),
  ]);
});

it('shrinks only the penalized column', () => {
  expect([...fitRidge(rows, targets, Float64Array.of(1, 1e-9))]).toEqual([
    expect.closeTo(1),
    expect.closeTo(-3),
  ]);
});
