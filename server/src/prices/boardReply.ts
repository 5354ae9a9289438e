import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';
import { gzipSync } from 'node:zlib';
import { SERVER_TIME_HEADER } from '@gold-shop/core/api/headers';
import type { PriceBoard } from '@gold-shop/core/api/prices';
import type { FastifyReply, FastifyRequest } from 'fastify';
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

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(?:\.0*)?\s*(?:,|$))/i;
// Under the app's 10 s timeout, so a hung database still leaves time to answer.
const RELOAD_PATIENCE_MS = 2000;

function prepare(board: PriceBoard): PreparedBoard {
  const bytes = Buffer.from(JSON.stringify(board));
  const tag = `"${createHash('sha256').update(bytes).digest('base64url').slice(0, 22)}"`;
  // no-cache: a client may keep the body but must ask each time, which also brings the server's clock.
  const shared = { etag: `W/${tag}`, 'cache-control': 'no-cache', vary: 'accept-encoding' };
  const withBody = (body: Buffer, extra?: OutgoingHttpHeaders): Variant => ({
    status: 200,
    body,
    headers: {
      ...shared,
      'content-type': 'application/json; charset=utf-8',
      'x-content-type-options': 'nosniff',
      'content-length': body.length,
      ...extra,
    },
  });
  return {
    board,
    tag,
    plain: withBody(bytes),
    gzipped: withBody(gzipSync(bytes), { 'content-encoding': 'gzip' }),
    unchanged: { status: 304, headers: shared },
  };
}

function variantFor({ headers }: FastifyRequest, prepared: PreparedBoard): Variant {
  if (headers['if-none-match']?.includes(prepared.tag)) return prepared.unchanged;
  return ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '') ? prepared.gzipped : prepared.plain;
}

/** The handler of GET /prices, which every open app calls: it sends bytes made once per board. */
export function createBoardHandler({
  board,
  now,
}: Services): (request: FastifyRequest, reply: FastifyReply) => void {
  let prepared: PreparedBoard | undefined;

  const send = (request: FastifyRequest, reply: FastifyReply, current: PriceBoard): void => {
    if (prepared?.board !== current) prepared = prepare(current);
    const { status, headers, body } = variantFor(request, prepared);
    headers[SERVER_TIME_HEADER] = now().getTime();
    reply.hijack().raw.writeHead(status, headers).end(body);
  };

  /** While the database is down or hung the last board is served; its `updatedAt` tells its true age. */
  const currentOrLast = async (): Promise<PriceBoard> => {
    const last = board.last();
    if (!last) return board.get();
    // /health and every other route report the outage, so it is not logged once per poll here.
    const loading = board.get().catch(() => last);
    return Promise.race([loading, sleep(RELOAD_PATIENCE_MS, last, { ref: false })]);
  };

  return (request, reply) => {
    const current = board.peek();
    if (current) return send(request, reply, current);
    currentOrLast().then(
      (loaded) => send(request, reply, loaded),
      (error: unknown) => reply.send(error),
    );
  };
}
