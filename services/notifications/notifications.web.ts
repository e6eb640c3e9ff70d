import type { NotificationService } from './NotificationService';

/** Notifications reach the phone app only. In a browser, Settings says so and still saves the preferences. */
export const notifications: NotificationService = {
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  watchPushToken: () => () => undefined,
  replaceReminders: async () => undefined,
  stopNotifications: async () => undefined,
  takeLaunchPath: () => null,
  watchOpenedPath: () => () => undefined,
};
