import { dirname, join } from 'node:path';

// By name, the phone presets resolve ws to its stub for browsers.
const NodeSocket = jest.requireActual(join(dirname(require.resolve('ws/package.json')), 'index.js'));

let allowed = false;

/** The app's sockets that are open or opening. */
export const sockets = new Set();

/** Blocking also cuts the open ones. Returns the setting it replaces. */
export function allowSockets(allow) {
  const before = allowed;
  allowed = allow;
  if (!allow) sockets.forEach((socket) => socket.terminate());
  return before;
}

/** A real WebSocket in place of the phone's native one, or one that fails as behind a proxy that blocks them. */
export function PhoneSocket(url) {
  if (!allowed) {
    const blocked = { close() {} };
    setTimeout(() => blocked.onclose?.());
    return blocked;
  }
  const socket = new NodeSocket(url).on('error', () => {}).on('close', () => sockets.delete(socket));
  sockets.add(socket);
  return socket;
}
