import { createHash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { priceBoardSchema, type PriceBoard } from '@gold-shop/core/prices/schemas';
import type { Api } from '../http/api';
import { standardHeadersOf } from '../http/headers';
import type { Services } from '../services';

interface Variant {
  status: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

interface PreparedBoard {
  board: PriceBoard;
  tag: string;
  plain: Variant;
  gzipped: Variant;
  unchanged: Variant;
}

const PATH = '/prices';
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;
const RELOAD_PATIENCE_MS = 100;

function prepare(board: PriceBoard): PreparedBoard {
  const bytes = Buffer.from(JSON.stringify(board));
  const tag = `"${createHash('sha256').update(bytes).digest('base64url').slice(0, 22)}"`;
  // Replies are no-store, so the ETag is for clients that keep the board themselves.
  const etag = `W/${tag}`;
  const withBody = (body: Buffer, extra?: OutgoingHttpHeaders): Variant => ({
    status: 200,
    body,
    headers: {
      etag,
      'content-type': 'application/json; charset=utf-8',
      'content-length': body.length,
      ...extra,
    },
  });
  return {
    board,
    tag,
    plain: withBody(bytes),
    gzipped: withBody(gzipSync(bytes), { 'content-encoding': 'gzip' }),
    unchanged: { status: 304, headers: { etag } },
  };
}

function variantFor({ headers }: IncomingMessage, prepared: PreparedBoard): Variant {
  if (headers['if-none-match']?.includes(prepared.tag)) return prepared.unchanged;
  return ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '') ? prepared.gzipped : prepared.plain;
}

/** GET /prices, which every open app polls: it sends bytes that are made once per board. */
export function registerBoard(app: Api, { board, now, settings }: Services): void {
  const standardHeaders = standardHeadersOf(settings.publicUrl, now);
  let prepared: PreparedBoard | undefined;

  const send = (request: IncomingMessage, response: ServerResponse, current: PriceBoard): void => {
    if (prepared?.board !== current) prepared = prepare(current);
    const { status, headers, body } = variantFor(request, prepared);
    response.writeHead(status, Object.assign(headers, standardHeaders())).end(body);
  };

  /** While the database is busy or down the last board is served; its `updatedAt` tells its true age. */
  const currentOrLast = async (): Promise<PriceBoard> => {
    const last = board.last();
    if (!last) return board.get();
    // /health and every other route report the outage, so it is not logged once per poll here.
    const loading = board.get().catch(() => last);
    return Promise.race([
      loading,
      sleep(settings.boardPatienceMs ?? RELOAD_PATIENCE_MS, last, { ref: false }),
    ]);
  };

  // Whoever changes the board finds the change in their next GET /prices, however busy the database is.
  app.addHook('onSend', ({ method, url }, _reply, _payload, done) => {
    if (method === 'GET' || !url.startsWith('/staff/') || board.peek()) return done();
    void Promise.allSettled([board.get()]).then(() => done());
  });

  app.get(
    PATH,
    {
      config: { access: 'public' },
      schema: { summary: 'Current prices', response: { 200: priceBoardSchema } },
    },
    async (request, reply) => {
      const current = await currentOrLast();
      send(request.raw, reply.hijack().raw, current);
    },
  );

  // Routing costs a fifth of this request, so a board that is ready is sent ahead of Fastify and its hooks.
  // A closing server leaves it to Fastify, which then ends kept-alive connections.
  const { server } = app;
  server.removeAllListeners('request').on('request', (request, response) => {
    const current = request.url === PATH && request.method === 'GET' && server.listening && board.peek();
    if (current) send(request, response, current);
    else app.routing(request, response);
  });
}
