import { secureStorage } from '../platform/secureStorage';

const KEY = 'session-token';

export const sessionToken = {
  read: (): Promise<string | null> => secureStorage.read(KEY),
  write: (token: string): Promise<void> => secureStorage.write(KEY, token),
  remove: (): Promise<void> => secureStorage.remove(KEY),
};
