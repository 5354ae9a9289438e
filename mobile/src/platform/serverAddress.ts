import Constants from 'expo-constants';

/** In development the shop runs on the machine that serves the bundle. A release has no such default. */
function developmentAddress(): string {
  if (!__DEV__) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built.');
  return `http://${Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost'}:3000`;
}

export const SERVER_ADDRESS: string = (process.env.EXPO_PUBLIC_API_URL || developmentAddress()).replace(
  /\/+$/,
  '',
);
