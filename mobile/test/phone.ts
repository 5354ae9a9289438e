import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

/** The stand-in for what a phone provides. It is reset before each test. */
export const phone = {
  keychain: new Map(),
  language: 'en',
  launchUrl: null,
  clockSkewMs: 0,
  elapsedMs: 0,
  appStateListeners: new Set(),
};

export function resizeWindow(width, height) {
  const size = { width, height, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
}

export async function resetPhone() {
  Object.assign(phone, { language: 'en', launchUrl: null, clockSkewMs: 0, elapsedMs: 0 });
  phone.keychain.clear();
  phone.appStateListeners.clear();
  AppState.currentState = 'active';
  resizeWindow(390, 844);
  await AsyncStorage.clear();
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...phone.appStateListeners].forEach((listener) => listener(state)));
}

/** Leaves the app and comes back, which refreshes at once what would otherwise take 15 s. */
export async function leaveAndReturn() {
  await setAppState('background');
  await setAppState('active');
}

/** Puts a slice on the device as an earlier run would have left it. */
export function saveSlice(name, state) {
  const fields = Object.entries({ ...state, _persist: { version: 1, rehydrated: true } });
  return AsyncStorage.setItem(
    `persist:${name}`,
    JSON.stringify(Object.fromEntries(fields.map(([key, value]) => [key, JSON.stringify(value)]))),
  );
}
