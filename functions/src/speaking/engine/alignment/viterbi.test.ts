import { findBestPath, type GraphNode } from './viterbi';

const createArcs = (...sourceIndices: number[]) =>
  sourceIndices.map((sourceIndex) => ({ sourceIndex, logWeight: 0 }));

/** One or more frames of emission 0, then one or more of emission 1. */
const nodes: GraphNode[] = [
  { emissionIndex: null, incomingArcs: [] },
  { emissionIndex: 0, incomingArcs: createArcs(0, 1) },
  { emissionIndex: 1, incomingArcs: createArcs(1, 2) },
  { emissionIndex: null, incomingArcs: createArcs(2) },
];

const [first, second] = [Float32Array.of(-1, -5), Float32Array.of(-5, -1)];

test('changes node where the emissions change', () => {
  expect(findBestPath(nodes, [first, first, second])).toEqual({ logScore: -3, nodeIndices: [1, 1, 2] });
});

test('visits a required node that no frame favors', () => {
  expect(findBestPath(nodes, [second, second, second])).toEqual({ logScore: -7, nodeIndices: [1, 2, 2] });
});

test('throws when there are too few frames for any path', () => {
  expect(() => findBestPath(nodes, [first])).toThrow('no path of 1 frames');
});
