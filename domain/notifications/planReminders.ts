import type { Subscription } from '@/domain/subscription/subscription';
import { DAY_MS } from '@/domain/time/duration';
import type { ProfilePreferences } from '@/domain/user/userProfile';

export const TRIAL_NOTICE_MS = 2 * DAY_MS;

export type Reminder =
  | { kind: 'daily'; hour: number; minute: number }
  | { kind: 'trialEnding'; fireAt: number; trialEndsAt: number };

export function parseReminderTime(reminderTime: string): { hour: number; minute: number } {
  return { hour: Number(reminderTime.slice(0, 2)), minute: Number(reminderTime.slice(3)) };
}

export function formatReminderTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/** Returns the local notifications that the device should have scheduled. A canceled trial charges nothing. */
export function planReminders(
  { notifyReminder, reminderTime }: Pick<ProfilePreferences, 'notifyReminder' | 'reminderTime'>,
  subscription: Pick<Subscription, 'status' | 'trialEndsAt'> | null,
  now: number,
): Reminder[] {
  const reminders: Reminder[] = notifyReminder ? [{ kind: 'daily', ...parseReminderTime(reminderTime) }] : [];
  const trialEndsAt = subscription?.status === 'trialing' ? subscription.trialEndsAt : null;
  if (trialEndsAt !== null && trialEndsAt - TRIAL_NOTICE_MS > now) {
    reminders.push({ kind: 'trialEnding', fireAt: trialEndsAt - TRIAL_NOTICE_MS, trialEndsAt });
  }
  return reminders;
}
