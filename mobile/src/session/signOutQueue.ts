import { toFailure } from '../api/failure';
import { httpClient } from '../api/httpClient';
import { secureStorage } from '../platform/secureStorage';

// The tokens of sessions that have ended on this device but not yet on the server.
const KEY = 'signed-out-tokens';

const readQueue = async (): Promise<string[]> => (await secureStorage.read(KEY))?.split(' ') ?? [];
const writeQueue = (tokens: string[]): Promise<void> =>
  tokens.length > 0 ? secureStorage.write(KEY, tokens.join(' ')) : secureStorage.remove(KEY);

/** Rejects if the server could not be told. */
async function revokeToken(token: string): Promise<void> {
  try {
    await httpClient.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
  } catch (error) {
    if (toFailure(error).code !== 'unauthenticated') throw error;
  }
}

/** Rejects if any are left. */
export async function sendQueuedSignOuts(): Promise<void> {
  for (const token of await readQueue()) {
    await revokeToken(token);
    await writeQueue((await readQueue()).filter((other) => other !== token));
  }
}

/** Resolves without waiting for the server. What cannot be sent now stays queued. */
export async function revokeSoon(token: string): Promise<void> {
  try {
    await writeQueue([...(await readQueue()), token]);
    sendQueuedSignOuts().catch(() => {});
  } catch {
    // With the keychain failing, this is the only try.
    revokeToken(token).catch(() => {});
  }
}
