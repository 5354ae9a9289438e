import { randomInt } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

const binds = (socket) =>
  once(socket, 'listening').then(
    () => true,
    () => false,
  );

/**
 * A port that stays free while this process lives. It lies below those that the system hands out by itself, and
 * a UDP socket with the same number tells other test processes that it is spoken for.
 */
export async function freePort() {
  for (;;) {
    const port = randomInt(12_000, 32_000);
    const claim = createSocket('udp4').bind(port, '127.0.0.1').unref();
    if (await binds(claim)) {
      const probe = createServer((socket) => socket.destroy()).listen(port, '127.0.0.1');
      if (await binds(probe)) return once(probe.close(), 'close').then(() => port);
    }
    claim.close();
  }
}

/** Calls the API over HTTP. Each call resolves to `{status, body, headers}`; a Buffer is sent as it is. */
export function clientFor(url, token) {
  const call =
    (method) =>
    async (path, body, headers = {}) => {
      const isJson = body !== undefined && !Buffer.isBuffer(body);
      const response = await fetch(url + path, {
        method,
        redirect: 'manual',
        body: isJson ? JSON.stringify(body) : body,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(isJson && { 'content-type': 'application/json' }),
          ...headers,
        },
      });
      const text = await response.text();
      const json = text && response.headers.get('content-type')?.includes('json');
      return { status: response.status, body: json ? JSON.parse(text) : text, headers: response.headers };
    };
  return {
    token,
    get: call('GET'),
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

/** The body of a call that must succeed. */
export async function ok(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`HTTP ${status}: ${JSON.stringify(body)}`);
  return body;
}
