/** Rounds to two decimals, as the GSAT reports raw scores. */
export function roundPoints(points: number): number {
  return Math.round(points * 100) / 100;
}

export function sumPoints(values: number[]): number {
  return roundPoints(values.reduce((sum, value) => sum + value, 0));
}
