type Listener = (event: unknown) => void;

function createInitialState() {
  return {
    /** Denied by default, so that tests of other features see no prompt and no token write. */
    permission: { granted: false, canAskAgain: false },
    /** What the user answers to the system prompt. */
    promptAnswer: { granted: true, canAskAgain: true },
    scheduledRequests: [] as { content: { title: string; data: { path: string } }; trigger: object }[],
    launchResponse: null as object | null,
    isRegistered: false,
  };
}

const tokenListeners = new Set<Listener>();
const responseListeners = new Set<Listener>();

function addListener(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } };
}

/** The operating system's side of the mock. */
export const notificationCenter = {
  ...createInitialState(),
  reset: (): void => void Object.assign(notificationCenter, createInitialState()),
  launchFromNotification: (data: object): void =>
    void (notificationCenter.launchResponse = createResponse(data)),
  tapNotification: (data: object) => responseListeners.forEach((listener) => listener(createResponse(data))),
};

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DAILY: 'daily', DATE: 'date' };
export const setNotificationHandler = () => undefined;
export const setNotificationChannelAsync = async () => null;
export const dismissAllNotificationsAsync = async () => undefined;
export const getPermissionsAsync = async () => notificationCenter.permission;
export const requestPermissionsAsync = async () =>
  (notificationCenter.permission = notificationCenter.promptAnswer);
export const addPushTokenListener = (listener: Listener) => addListener(tokenListeners, listener);
export const addNotificationResponseReceivedListener = (listener: Listener) =>
  addListener(responseListeners, listener);
export const getLastNotificationResponse = () => notificationCenter.launchResponse;
export const clearLastNotificationResponse = () => (notificationCenter.launchResponse = null);
export const cancelAllScheduledNotificationsAsync = async () => (notificationCenter.scheduledRequests = []);
export const unregisterForNotificationsAsync = async () => (notificationCenter.isRegistered = false);
export const scheduleNotificationAsync = async (
  request: (typeof notificationCenter.scheduledRequests)[number],
) => notificationCenter.scheduledRequests.push(request);

export async function getDevicePushTokenAsync() {
  const token = { data: 'device-token' };
  notificationCenter.isRegistered = true;
  tokenListeners.forEach((listener) => listener(token));
  return token;
}
