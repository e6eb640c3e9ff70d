import type { Tone } from '@/constants/theme';
import { PASSING_SCORE } from '@/domain/speaking/assessment';

export function getScoreAppearance(score: number): {
  tone: Tone;
  verdict: 'excellent' | 'good' | 'fair' | 'poor';
} {
  if (score >= 90) return { tone: 'success', verdict: 'excellent' };
  if (score >= PASSING_SCORE) return { tone: 'success', verdict: 'good' };
  return score >= 50 ? { tone: 'gold', verdict: 'fair' } : { tone: 'error', verdict: 'poor' };
}
