import { configure } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';
import * as mockSystem from './notifications';
import { phone as mockPhone, resetPhone } from './phone';
import { PhoneSocket } from './socket';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: mockPhone.language }] }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  createURL: (path) => `goldshop:/${path}`,
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockPhone.keychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockPhone.keychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockPhone.keychain.delete(key)),
}));
jest.mock('expo-notifications', () => mockSystem.notificationsModule);
jest.mock('expo-task-manager', () => mockSystem.taskManagerModule);
jest.mock('expo-background-task', () => mockSystem.backgroundTaskModule);

// React's development build records a stack for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 40_000 });

const [wallClock, monotonicClock] = [Date.now, process.hrtime.bigint];
Date.now = () => wallClock() + mockPhone.elapsedMs + mockPhone.clockSkewMs;
performance.now = () => Number(monotonicClock() / 1000n) / 1000 + mockPhone.elapsedMs;

// The phone is in Istanbul, wherever the tests run.
Object.assign(Date.prototype, { getTimezoneOffset: () => -180 });

// The preset's own asks Jest for the time, which fails for a frame that comes after the last test.
globalThis.requestAnimationFrame = (draw) => setTimeout(() => draw(performance.now()), 0);

globalThis.WebSocket = PhoneSocket;
Linking.getInitialURL = async () => mockPhone.launchUrl;
AppState.addEventListener = (_event, listener) => {
  mockPhone.appStateListeners.add(listener);
  return { remove: () => mockPhone.appStateListeners.delete(listener) };
};

beforeEach(async () => {
  // Replies come from a real server whenever they come, so updates cannot all be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  mockSystem.resetSystem();
  await resetPhone();
});
