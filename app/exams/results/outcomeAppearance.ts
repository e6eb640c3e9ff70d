import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { ItemOutcome } from '@/domain/exams/scoreAttempt';

export const OUTCOME_APPEARANCES: Record<ItemOutcome, { tone: Tone; icon?: IconName }> = {
  correct: { tone: 'success' },
  partial: { tone: 'gold', icon: 'contrast' },
  wrong: { tone: 'error', icon: 'close' },
  ungraded: { tone: 'neutral', icon: 'hourglass-outline' },
};
