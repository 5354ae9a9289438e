import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import type { Settings } from '../settings';
import { codeOf, StartupError } from '../startupError';

type Place = Pick<Settings, 'host' | 'port' | 'demo'>;

export function explainListenError(cause: unknown, { host, port, demo }: Place): never {
  const { syscall } = cause as NodeJS.ErrnoException;
  if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw cause;
  const code = codeOf(cause);
  if (code !== 'EADDRINUSE' && code !== 'EACCES') {
    throw new StartupError(`HOST ${host} is not an address of this machine (${code}).`);
  }
  const state = code === 'EACCES' ? 'needs more rights' : 'is in use';
  throw new StartupError(`Port ${port} ${state}. Choose another with ${demo ? '--port' : 'PORT'}.`);
}

/** Fails before the slow first start rather than after it. Port 0 gives a free one. */
export async function availablePort(place: Place): Promise<number> {
  const probe = createServer((socket) => socket.destroy()).listen(place.port, place.host);
  await once(probe, 'listening').catch((error: unknown) => explainListenError(error, place));
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}
