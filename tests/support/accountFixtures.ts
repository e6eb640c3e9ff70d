import type { Subscription } from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';
import type { UserProfile } from '@/domain/user/userProfile';

import { TEST_UID } from './createTestAuth';

export function createProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: TEST_UID,
    authSubject: TEST_UID,
    level: 'intermediate',
    goal: 'general',
    language: 'en',
    notifyNewIssue: true,
    notifyReminder: false,
    reminderTime: '20:00',
    trialUsed: false,
    speakingPassCounts: {},
    createdAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** Returns an active Smart subscription with 20 days left. */
export function createSubscription(overrides: Partial<Subscription> = {}): Subscription {
  const periodEndsAt = overrides.periodEndsAt ?? Date.now() + 20 * DAY_MS;
  return {
    userId: TEST_UID,
    plan: 'smart',
    status: 'active',
    trialEndsAt: null,
    periodEndsAt,
    accessEndsAt: periodEndsAt,
    providerRef: 'test:1',
    occurredAt: 0,
    ...overrides,
  };
}

export function createExpiredSubscription(): Subscription {
  return createSubscription({ status: 'expired', periodEndsAt: Date.now() - DAY_MS });
}
