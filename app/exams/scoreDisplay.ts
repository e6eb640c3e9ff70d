import type { Tone } from '@/constants/theme';

export function getScoreRatio({ points, maxPoints }: { points: number; maxPoints: number }): number {
  return maxPoints === 0 ? 0 : points / maxPoints;
}

export function getScoreTone(ratio: number): Tone {
  if (ratio >= 0.7) return 'success';
  return ratio >= 0.4 ? 'gold' : 'error';
}

/** Shows at most one decimal. */
export function roundForDisplay(points: number): number {
  return Math.round(points * 10) / 10;
}

export function formatScore({ points, maxPoints }: { points: number; maxPoints: number }): string {
  return `${roundForDisplay(points)}/${maxPoints}`;
}
