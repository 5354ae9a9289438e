import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { LIVE_PATH } from '@gold-shop/core/prices/live';
import type { Api } from '../http/api';
import { Refusal } from '../http/refusal';
import type { Services } from '../services';
import { createSockets } from './sockets';

const opensLiveSocket = ({ url, headers }: IncomingMessage): boolean =>
  url?.split('?')[0] === LIVE_PATH && headers.upgrade?.toLowerCase() === 'websocket';

/**
 * Node hands every request with an Upgrade header to the upgrade listener, and some HTTP clients, such as Java's,
 * offer HTTP/2 that way on each call. Those are put back without the offer, to be answered as usual.
 */
function declineUpgrade(server: Server, request: IncomingMessage, connection: Duplex, head: Buffer): void {
  const lines = Object.entries(request.headersDistinct).flatMap(([name, values = []]) =>
    name === 'upgrade' ? [] : values.map((value) => `${name}: ${value}\r\n`),
  );
  const start = `${request.method} ${request.url} HTTP/${request.httpVersion}\r\n${lines.join('')}\r\n`;
  connection.unshift(Buffer.concat([Buffer.from(start, 'latin1'), head]));
  server.emit('connection', connection);
}

export function registerLive(app: Api, services: Services): void {
  const sockets = createSockets(services);
  app.addHook('preClose', async () => sockets.close());
  app.server.on('upgrade', (request, connection, head) => {
    if (opensLiveSocket(request)) sockets.accept(request, connection, head);
    else declineUpgrade(app.server, request, connection, head);
  });

  app.get(
    LIVE_PATH,
    {
      config: { access: 'public' },
      schema: { summary: 'A WebSocket: the body of GET /prices, then what changes' },
    },
    () => {
      throw new Refusal(
        'invalid_input',
        'Open this address as a WebSocket. A proxy must pass on the Upgrade and Connection headers.',
      );
    },
  );
}
