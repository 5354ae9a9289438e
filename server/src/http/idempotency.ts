import { setTimeout as sleep } from 'node:timers/promises';
import { IDEMPOTENCY_KEY_HEADER, IDEMPOTENCY_KEY_LIFE_MS } from '@gold-shop/core/api/headers';
import { eq, inArray, lte } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { idempotentWrites as writes } from '../db/schema/idempotency';
import type { Api } from './api';
import { decrypt, encrypt, identifyWrite, type WriteIdentity } from './idempotencySecrets';
import { parseInput, Refusal } from './refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route takes no body and ends the caller's session, so a repeat is answered before the session is checked. */
    endsSession?: boolean;
  }
}

const WRITE_METHODS = ['POST', 'PUT', 'PATCH', 'DELETE'];
export const WRITE_LEASE_MS = 30_000;
const POLL_MS = 100;
const SWEEP_INTERVAL_MS = 5 * 60_000;

// On sign-in the key is all that protects the stored token, so it must be too long to guess.
const keyHeader = z.object({ [IDEMPOTENCY_KEY_HEADER]: z.string().min(16).max(255).optional() });

async function identityOf(request: FastifyRequest): Promise<WriteIdentity | undefined> {
  const key = parseInput(keyHeader, request.headers)[IDEMPOTENCY_KEY_HEADER];
  return key === undefined ? undefined : identifyWrite(key, request);
}

/**
 * Makes every write route safe to repeat with the same `Idempotency-Key`, on any server. A success is stored and
 * sent again; after a failure the repeat runs afresh. Call it after `guardRoutes`.
 */
export function replayRepeatedWrites(app: Api, { db, now, jobs }: Context): void {
  const underWay = new Map<FastifyRequest, WriteIdentity>();
  const fromNow = (ms: number): Date => new Date(now().getTime() + ms);
  const forget = async (id: string): Promise<void> => void (await db.delete(writes).where(eq(writes.id, id)));

  /** Sends the first request's reply, waiting for it if need be. Resolves to false if there is none. */
  const replay = async ({ id, secret }: WriteIdentity, reply: FastifyReply): Promise<boolean> => {
    while (!reply.raw.destroyed) {
      const [first] = await db.select().from(writes).where(eq(writes.id, id));
      if (!first) return false;
      if (first.status) {
        if (first.contentType) void reply.type(first.contentType);
        await reply
          .code(first.status)
          .send(first.encryptedBody ? decrypt(first.encryptedBody, secret) : undefined);
        return true;
      }
      if (first.leasedUntil <= now()) {
        await forget(id);
        throw new Refusal(
          'outcome_unknown',
          'The server stopped during this write. Check whether it was done.',
        );
      }
      await sleep(POLL_MS);
    }
    throw new Refusal('outcome_unknown', 'The first request is still under way.');
  };

  const replayBeforeGuard = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const write = await identityOf(request);
    if (write) await replay(write, reply);
  };

  const claimOrReplay = async (request: FastifyRequest, reply: FastifyReply): Promise<void> => {
    const write = await identityOf(request);
    if (!write) return;
    do {
      const [claimed] = await db
        .insert(writes)
        .values({ id: write.id, leasedUntil: fromNow(WRITE_LEASE_MS), createdAt: now() })
        .onConflictDoNothing()
        .returning({ id: writes.id });
      if (claimed) return void underWay.set(request, write);
    } while (!(await replay(write, reply)));
  };

  const storeReply = async (request: FastifyRequest, reply: FastifyReply, body: unknown): Promise<void> => {
    const write = underWay.get(request);
    if (!write) return;
    underWay.delete(request);
    const saving =
      reply.statusCode >= 300
        ? forget(write.id)
        : db
            .update(writes)
            .set({
              status: reply.statusCode,
              contentType: reply.getHeader('content-type')?.toString(),
              encryptedBody: typeof body === 'string' ? encrypt(body, write.secret) : null,
            })
            .where(eq(writes.id, write.id));
    // The write itself is done, so its reply goes out either way.
    await saving.catch((err: unknown) => request.log.error({ err }, 'reply not stored'));
  };

  jobs.every('write leases', WRITE_LEASE_MS / 3, async () => {
    const ids = [...underWay.values()].map(({ id }) => id);
    if (ids.length === 0) return;
    await db
      .update(writes)
      .set({ leasedUntil: fromNow(WRITE_LEASE_MS) })
      .where(inArray(writes.id, ids));
  });
  jobs.every('old replies', SWEEP_INTERVAL_MS, async () => {
    await db.delete(writes).where(lte(writes.createdAt, fromNow(-IDEMPOTENCY_KEY_LIFE_MS)));
  });

  app.addHook('onRoute', (route) => {
    if (!WRITE_METHODS.includes(String(route.method))) return;
    if (route.config?.endsSession) route.onRequest = [replayBeforeGuard, route.onRequest ?? []].flat();
    route.preValidation = [claimOrReplay, route.preValidation ?? []].flat();
    route.onSend = [storeReply, route.onSend ?? []].flat();
  });
}
