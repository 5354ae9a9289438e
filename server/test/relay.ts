import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';
import { freePort } from './client';

/** Stands between the shop and the server at `target`, so that a test can cut the line. Use `url` in its place. */
export async function startRelay(target) {
  const url = new URL(target);
  const upstream = { host: url.hostname, port: Number(url.port) };
  url.host = `127.0.0.1:${await freePort()}`;
  const sockets = new Set();
  const silenced = new WeakSet();
  let tripwire;

  const server = createServer({ noDelay: true }, (near) => {
    const far = connect({ ...upstream, noDelay: true });
    const hangUp = () => {
      if (!silenced.has(near)) [near, far].forEach((socket) => sockets.delete(socket.destroy()));
    };
    const pass = (bytes, to) => silenced.has(to) || to.write(bytes);
    for (const socket of [near, far]) sockets.add(socket.on('error', hangUp).on('close', hangUp));
    near.on('data', (bytes) => (tripwire && bytes.includes(tripwire) ? hangUp() : pass(bytes, far)));
    far.on('data', (bytes) => pass(bytes, near));
  });
  const drop = () => sockets.forEach((socket) => socket.destroy());
  const up = () => once(server.listen(Number(url.port), '127.0.0.1'), 'listening');
  const down = () => {
    server.close();
    drop();
  };
  onTestFinished(down);
  await up();
  return {
    url: url.href,
    up,
    /** Ends the open connections and refuses new ones. */
    down,
    /** Ends the open connections only. */
    drop,
    /** The open connections pass nothing more, not even their closing. New ones work. */
    silence: () => sockets.forEach((socket) => silenced.add(socket)),
    /** From now on, ends any connection on which the shop sends `text`. */
    dropAt: (text) => void (tripwire = text),
  };
}
