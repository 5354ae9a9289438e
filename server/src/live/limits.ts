import { existsSync, readFileSync } from 'node:fs';

const MAX_CLIENTS = 30_000;
// Kept for requests and for the embedded database, which holds over 400 files, so that sockets do not shut out checkout.
const SPARE_FILES = 1500;
const LIMITS_FILE = '/proc/self/limits';

/** How many files and sockets this process may hold, where the system says. */
function openFileLimit(): number {
  const limits = existsSync(LIMITS_FILE) ? readFileSync(LIMITS_FILE, 'utf8') : '';
  return Number(/^Max open files +(\d+)/m.exec(limits)?.[1] ?? Infinity);
}

const files = openFileLimit();

export const LIMITS = {
  clients: Math.min(MAX_CLIENTS, Math.max(files - SPARE_FILES, files / 4)),
  messageBytes: 1024,
  /** A client that has not answered one ping by the next is dropped. */
  pingMs: 60_000,
  framesPerPing: 20,
  /** An inbox that still has something is signalled again within this time, since the app's read may have failed. */
  signalRepeatMs: 15_000,
};
