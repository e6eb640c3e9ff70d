/** For each stem, a vector that is close to those of the stems that occur in the same sentences. */
export type StemVectors = ReadonlyMap<string, readonly number[]>;

export const STEM_VECTOR_SIZE = 48;
/** Every vector has this length, so that integers are precise enough for its components. */
export const STEM_VECTOR_NORM = 40;

export function computeCosine(first: readonly number[], second: readonly number[]): number {
  return first.reduce((total, value, axis) => total + value * (second[axis] ?? 0), 0) / STEM_VECTOR_NORM ** 2;
}
