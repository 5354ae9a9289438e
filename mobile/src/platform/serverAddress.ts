import Constants from 'expo-constants';

// In development the shop runs on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const SERVER_ADDRESS: string = (
  process.env.EXPO_PUBLIC_API_URL ?? `http://${developmentHost}:3000`
).replace(/\/+$/, '');
