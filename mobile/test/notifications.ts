import { Platform } from 'react-native';

const IMPORTANCE = { NONE: 2, HIGH: 6 };
export const TASK_RESULT = { Success: 1, Failed: 2 };

const fresh = () => ({
  permission: 'undetermined',
  /** What the user will say to the system's question. */
  answer: 'granted',
  questions: 0,
  /** Every notification ever raised, and those of them still showing. */
  raised: [],
  tray: [],
  channels: new Map(),
  lastTap: null,
  tapListeners: new Set(),
  scheduledTasks: new Map(),
});

/** The stand-in for a phone's notifications and background tasks. It is reset before each test. */
export const system = fresh();
export const resetSystem = () => void Object.assign(system, fresh());

const definedTasks = new Map();

/** Runs the tasks that the app has scheduled, as the system would. Resolves to their results. */
export const runBackgroundTasks = () =>
  Promise.all([...system.scheduledTasks.keys()].map((name) => definedTasks.get(name)()));

export function tapNotification(request) {
  system.lastTap = { notification: { request } };
  system.tapListeners.forEach((listener) => listener(system.lastTap));
}

function permissions() {
  if (Platform.OS === 'ios')
    return { status: system.permission, canAskAgain: system.permission !== 'denied' };
  // Android 13 says "denied" before the first question too, and allows a second one.
  return {
    status: system.permission === 'granted' ? 'granted' : 'denied',
    canAskAgain: system.questions < 2,
  };
}

export const notificationsModule = {
  AndroidImportance: IMPORTANCE,
  setNotificationHandler() {},
  getNotificationChannelAsync: async (id) => system.channels.get(id) ?? null,
  // The user's own choice for a channel outlasts the app's.
  setNotificationChannelAsync: async (id, channel) =>
    system.channels.set(id, system.channels.get(id) ?? channel),
  getPermissionsAsync: async () => permissions(),
  async requestPermissionsAsync() {
    if (Platform.OS === 'ios' || system.channels.size > 0) {
      system.questions += 1;
      system.permission = system.answer;
    }
    return permissions();
  },
  async scheduleNotificationAsync(request) {
    if (system.permission === 'granted') [system.raised, system.tray].forEach((list) => list.push(request));
    return request.identifier;
  },
  dismissAllNotificationsAsync: async () => void (system.tray = []),
  getLastNotificationResponse: () => system.lastTap,
  clearLastNotificationResponse: () => void (system.lastTap = null),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};

export const taskManagerModule = { defineTask: (name, task) => definedTasks.set(name, task) };

export const backgroundTaskModule = {
  BackgroundTaskResult: TASK_RESULT,
  registerTaskAsync: async (name, options) => void system.scheduledTasks.set(name, options),
  unregisterTaskAsync: async (name) => void system.scheduledTasks.delete(name),
};
