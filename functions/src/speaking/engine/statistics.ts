export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns 0 for no values. */
export function computeMean(values: readonly number[]): number {
  return values.length === 0 ? 0 : computeSum(values) / values.length;
}

export function computeStandardDeviation(values: readonly number[]): number {
  const mean = computeMean(values);
  return Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
}

export function computeFraction<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return computeMean(items.map((item) => Number(predicate(item))));
}

/** Returns the nearest-rank quantile, or 0 for no values. */
export function computeQuantile(values: readonly number[], fraction: number): number {
  return Float64Array.from(values).sort()[Math.round(fraction * (values.length - 1))] ?? 0;
}

export function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

/** Returns the integers from `start` up to but not including `end`. */
export function createRange(start: number, end: number): number[] {
  const range = [];
  for (let value = start; value < end; value++) range.push(value);
  return range;
}
