import { useEffect } from 'react';

import { notificationsDictionary } from '@/constants/i18n/notifications';
import { planReminders } from '@/domain/notifications/planReminders';
import { useAccess } from '@/hooks/useAccess';
import { useDictionary } from '@/hooks/useDictionary';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { useProfile } from '@/hooks/useProfile';
import { useSession } from '@/hooks/useSession';
import { logError } from '@/services/logError';
import { notifications } from '@/services/notifications/notifications';

import { useNotificationPermission } from './useNotificationPermission';

function usePushTokenRegistration(isGranted: boolean): void {
  const { records, deviceId } = useSession();
  const isOnline = useIsOnline();
  const language = useLanguage();
  useEffect(() => {
    if (!isGranted || !isOnline) return;
    return notifications.watchPushToken((pushToken) =>
      records.saveRecord('pushTokens', deviceId, { ...pushToken, language }),
    );
  }, [deviceId, isGranted, isOnline, language, records]);
}

function useReminderSchedule(isGranted: boolean): void {
  const { clock } = useSession();
  const { notifyReminder, reminderTime } = useProfile();
  const { subscription } = useAccess();
  const strings = useDictionary(notificationsDictionary);
  const { formatMonthDay } = useFormatters();

  useEffect(() => {
    if (!isGranted || subscription === undefined) return;
    const reminders = planReminders({ notifyReminder, reminderTime }, subscription, clock.getTime()).map(
      (reminder) =>
        reminder.kind === 'daily'
          ? { ...reminder, title: strings.dailyTitle, body: strings.dailyBody, path: '/' }
          : {
              ...reminder,
              title: strings.trialTitle,
              body: strings.trialBody(formatMonthDay(reminder.trialEndsAt)),
              path: '/subscription',
            },
    );
    notifications
      .replaceReminders(reminders, strings.channelName)
      .catch((error) => logError('Scheduling reminders', error));
  }, [clock, formatMonthDay, isGranted, notifyReminder, reminderTime, strings, subscription]);
}

/** Registers this device for pushes, and keeps its reminders in step with the profile and the subscription. */
export function useNotificationSync(): void {
  const isGranted = useNotificationPermission().permission === 'granted';
  usePushTokenRegistration(isGranted);
  useReminderSchedule(isGranted);
}
