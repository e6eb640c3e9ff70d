import type { Reminder } from '@/domain/notifications/planReminders';
import type { PushToken } from '@/domain/user/pushToken';

export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unsupported';

export type ReminderNotification = Reminder & {
  title: string;
  body: string;
  /** The URL path of the screen that a tap opens. */
  path: string;
};

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt. `channelName` labels the notifications in Android's settings. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Calls `onToken` with this device's push token, now and whenever it changes. */
  watchPushToken(onToken: (pushToken: Pick<PushToken, 'token' | 'platform'>) => void): () => void;
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders(reminders: ReminderNotification[], channelName: string): Promise<void>;
  /** Stops every notification that was meant for the previous user. */
  stopNotifications(): Promise<void>;
  /** Returns, once, the path of the notification whose tap started the app. */
  takeLaunchPath(): string | null;
  watchOpenedPath(onOpen: (path: string) => void): () => void;
}
