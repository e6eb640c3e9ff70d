import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import { createSerialRunner } from '@/services/createSerialRunner';
import { logError } from '@/services/logError';

import type {
  NotificationPermission,
  NotificationService,
  ReminderNotification,
} from './NotificationService';

const CHANNEL_ID = 'default';
const notificationDataSchema = z.object({ path: z.string().startsWith('/') });

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function convertToPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getPath(response: Notifications.NotificationResponse | null): string | null {
  return notificationDataSchema.safeParse(response?.notification.request.content.data).data?.path ?? null;
}

/** Android shows neither its permission prompt nor a notification until a channel exists. */
async function saveChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function createTrigger(reminder: ReminderNotification): Notifications.NotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return reminder.kind === 'daily'
    ? { type: DAILY, hour: reminder.hour, minute: reminder.minute, channelId: CHANNEL_ID }
    : { type: DATE, date: reminder.fireAt, channelId: CHANNEL_ID };
}

async function scheduleReminders(reminders: ReminderNotification[], channelName: string): Promise<void> {
  await saveChannel(channelName);
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const reminder of reminders) {
    const content = { title: reminder.title, body: reminder.body, data: { path: reminder.path } };
    await Notifications.scheduleNotificationAsync({ content, trigger: createTrigger(reminder) });
  }
}

async function removeNotifications(): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  await Notifications.unregisterForNotificationsAsync();
}

/** Changes run one at a time, or an earlier one could schedule after a later one has canceled. */
const runChange = createSerialRunner();

export const notifications: NotificationService = {
  getPermission: async () => convertToPermission(await Notifications.getPermissionsAsync()),

  async requestPermission(channelName) {
    await saveChannel(channelName);
    return convertToPermission(await Notifications.requestPermissionsAsync());
  },

  watchPushToken(onToken) {
    const reportToken = ({ data }: Notifications.DevicePushToken) =>
      onToken({ token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' });
    // On both platforms a requested token also arrives through the listener.
    const subscription = Notifications.addPushTokenListener(reportToken);
    Notifications.getDevicePushTokenAsync().catch((error) => logError('Requesting the push token', error));
    return () => subscription.remove();
  },

  replaceReminders: (reminders, channelName) => runChange(() => scheduleReminders(reminders, channelName)),

  stopNotifications: () => runChange(removeNotifications),

  takeLaunchPath() {
    const path = getPath(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return path;
  },

  watchOpenedPath(onOpen) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const path = getPath(response);
      Notifications.clearLastNotificationResponse();
      if (path) onOpen(path);
    });
    return () => subscription.remove();
  },
};
