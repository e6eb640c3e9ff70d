import { computeMean, computeStandardDeviation } from '@/functions/src/speaking/engine/statistics';

/** One observation for each named figure: an outcome to count, or a pair of an expert's and our score. */
export type Observation = { name: string; isTrue: boolean } | { name: string; pair: [number, number] };

function computePearsonCorrelation(pairs: readonly [number, number][]): number {
  const [xs, ys] = [pairs.map(([x]) => x), pairs.map(([, y]) => y)];
  const covariance = computeMean(pairs.map(([x, y]) => x * y)) - computeMean(xs) * computeMean(ys);
  return covariance / (computeStandardDeviation(xs) * computeStandardDeviation(ys));
}

/** Returns, for each name, the Pearson correlation of its pairs or the percentage of its true outcomes. */
export function summarizeObservations(observations: readonly Observation[]) {
  return [...new Set(observations.map(({ name }) => name))].map((name) => {
    const group = observations.filter((observation) => observation.name === name);
    const pairs = group.flatMap((observation) => ('pair' in observation ? [observation.pair] : []));
    const outcomes = group.flatMap((observation) =>
      'isTrue' in observation ? Number(observation.isTrue) : [],
    );
    const value =
      pairs.length > 0
        ? computePearsonCorrelation(pairs).toFixed(3)
        : `${(100 * computeMean(outcomes)).toFixed(1)}%`;
    return { name, value, count: group.length };
  });
}
