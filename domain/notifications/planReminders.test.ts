import { DAY_MS } from '@/domain/time/duration';

import { planReminders } from './planReminders';

const noDailyReminder = { notifyReminder: false, reminderTime: '20:00' };
const trialEndsAt = 30 * DAY_MS;

test('the daily reminder fires at the chosen time', () => {
  const reminders = planReminders({ notifyReminder: true, reminderTime: '07:05' }, null, 0);
  expect(reminders).toEqual([{ kind: 'daily', hour: 7, minute: 5 }]);
});

test('a trial gets a reminder two days before it ends', () => {
  const reminders = planReminders(noDailyReminder, { status: 'trialing', trialEndsAt }, 0);
  expect(reminders).toEqual([{ kind: 'trialEnding', fireAt: 28 * DAY_MS, trialEndsAt }]);
});

test('a canceled trial gets no reminder', () => {
  expect(planReminders(noDailyReminder, { status: 'canceled', trialEndsAt }, 0)).toEqual([]);
});

test('a trial reminder whose time has passed is not planned again', () => {
  expect(planReminders(noDailyReminder, { status: 'trialing', trialEndsAt }, 29 * DAY_MS)).toEqual([]);
});
