import type { IconName, IllustrationName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { SubscriberStanding } from '@/domain/subscription/getStanding';

interface StatusAppearance {
  tone: Tone;
  icon: IconName;
  illustration: IllustrationName;
}

export const statusAppearances: Record<SubscriberStanding['status'], StatusAppearance> = {
  trialing: { tone: 'gold', icon: 'time-outline', illustration: 'wrapped-gift' },
  active: { tone: 'success', icon: 'checkmark-circle-outline', illustration: 'glowing-star' },
  past_due: { tone: 'error', icon: 'alert-circle-outline', illustration: 'credit-card' },
  canceled: { tone: 'neutral', icon: 'calendar-outline', illustration: 'hourglass-not-done' },
};
