import type { UserProfile } from '@/domain/user/userProfile';

import type { SubscriptionPreset } from '../subscription/subscriptionPresets';

export const TEST_PASSWORD = 'moonread-dev';

export interface AccountOptions {
  /** Defaults to none. Any subscription marks the trial as used. */
  subscription?: SubscriptionPreset;
  /** Overrides a profile that has completed Level Pick as an intermediate learner. */
  profile?: Partial<UserProfile>;
  isEditor?: boolean;
}

interface TestLogin extends AccountOptions {
  email: string;
  description: string;
}

export const ALL_SPEAKING_MODES_UNLOCKED = { speakingPassCounts: { word: 3, repeat: 3, roleplay: 3 } };

export const TEST_LOGINS: readonly TestLogin[] = [
  { email: 'new@moonread.test', description: 'New user', profile: { level: null, goal: null } },
  { email: 'trial@moonread.test', description: 'In the free trial', subscription: 'trial' },
  { email: 'value@moonread.test', description: 'Value plan', subscription: 'value' },
  { email: 'smart@moonread.test', description: 'Smart plan', subscription: 'smart' },
  { email: 'expired@moonread.test', description: 'Expired, trial used', subscription: 'expired' },
  {
    email: 'speaker@moonread.test',
    description: 'Smart plan, all speaking modes unlocked',
    subscription: 'smart',
    profile: ALL_SPEAKING_MODES_UNLOCKED,
  },
  { email: 'editor@moonread.test', description: 'Back office editor', isEditor: true },
];
