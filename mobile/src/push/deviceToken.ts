import { randomId } from '../platform/randomId';
import { secureStorage } from '../platform/secureStorage';

const KEY = 'device-token';

/** The secret that opens this device's inbox, and nothing else. */
export const deviceToken = {
  read: (): Promise<string | null> => secureStorage.read(KEY),
  async create(): Promise<string> {
    const token = randomId();
    await secureStorage.write(KEY, token);
    return token;
  },
  remove: (): Promise<void> => secureStorage.remove(KEY),
};
