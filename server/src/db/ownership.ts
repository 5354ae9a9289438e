// Two processes on one data folder lose commits silently, so the owner listens on a local socket inside it.
// The system answers there even while the owner is blocked or suspended, and stops the moment it dies.
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, realpath, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { lock } from 'proper-lockfile';
import { codeOf, StartupError } from '../startupError';

export interface Ownership {
  /** Calls `answer` for each process that connects and writes. Only those who may enter the folder can. */
  onRequest(answer: (caller: Socket) => void): void;
  release(): Promise<void>;
}

const SOCKET = 'owner.sock';
const LONGEST_SOCKET_PATH = 100;
const NOBODY_THERE = ['ENOENT', 'ECONNREFUSED', 'ENOTSOCK'];

const inUse = (dataDir: string, cause?: unknown): StartupError =>
  new StartupError(`DATA_DIR ${dataDir} is in use by another gold-shop process.`, { cause });

export function explainUnusable(error: unknown, dataDir: string): never {
  const code = codeOf(error);
  if (code === 'ELOCKED' || code === 'EAGAIN') throw inUse(dataDir, error);
  throw new StartupError(`DATA_DIR ${dataDir} cannot be used (${code}).`, { cause: error });
}

async function atSocket<Result>(dataDir: string, use: (path: string) => Promise<Result>): Promise<Result> {
  const folder = await realpath(dataDir);
  if (process.platform === 'win32') {
    return use(`\\\\.\\pipe\\gold-shop-${createHash('sha256').update(folder).digest('hex')}`);
  }
  if (Buffer.byteLength(join(folder, SOCKET)) <= LONGEST_SOCKET_PATH) return use(join(folder, SOCKET));

  // A longer path would be cut short without a word.
  const shortcuts = await mkdtemp(join(tmpdir(), 'gold-shop-'));
  try {
    await symlink(folder, join(shortcuts, 'data'));
    return await use(join(shortcuts, 'data', SOCKET));
  } finally {
    await rm(shortcuts, { recursive: true });
  }
}

/** A connection to the process that owns the folder, if one does. */
export function callOwner(dataDir: string): Promise<Socket | undefined> {
  return atSocket(dataDir, async (path) => {
    const socket = connect(path);
    await once(socket, 'connect');
    return socket.on('error', () => socket.destroy());
  }).catch((error: unknown) =>
    NOBODY_THERE.includes(codeOf(error)) ? undefined : explainUnusable(error, dataDir),
  );
}

/** One claim at a time, so that two cannot both replace a dead owner's socket. */
async function lockFolder(dataDir: string): Promise<() => Promise<void>> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  return lock(dataDir, {
    lockfilePath: join(dataDir, 'lock'),
    stale: 10_000,
    update: 1000,
    retries: { retries: 48, factor: 1, minTimeout: 250 },
  });
}

export async function claimDataDir(dataDir: string): Promise<Ownership> {
  const unlock = await lockFolder(dataDir).catch((error: unknown) => explainUnusable(error, dataDir));
  try {
    if ((await callOwner(dataDir))?.destroy()) throw inUse(dataDir);
    await rm(join(dataDir, SOCKET), { force: true });
  } catch (error) {
    await unlock();
    throw error;
  }

  let answer = (caller: Socket): void => void caller.destroy();
  const server = createServer((caller) => {
    caller.on('error', () => caller.destroy()).once('data', () => answer(caller));
  }).unref();
  const onRequest: Ownership['onRequest'] = (handler) => void (answer = handler);
  try {
    await atSocket(dataDir, (path) => once(server.listen(path), 'listening'));
  } catch {
    // A virtual machine's shared folder may hold no sockets. There the lock is kept instead.
    return { onRequest, release: unlock };
  }
  await unlock();
  return { onRequest, release: async () => void server.close() };
}
