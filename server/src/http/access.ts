import type { Role } from '@gold-shop/core/accounts/schemas';
import { DAY_MS } from '@gold-shop/core/common/istanbul';
import { eq, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { sessions, users } from '../db/schema/accounts';
import { hashSecret, sameSecret } from '../runtime/secrets';
import type { Settings } from '../settings';
import type { Api } from './api';
import { Refusal } from './refusal';

/** `publisher` is staff or the PUBLISH_KEY. `device` is a device token, which the route itself looks up. */
type Access = 'public' | 'user' | 'staff' | 'publisher' | 'device';

export type Caller = typeof users.$inferSelect & { role: Role; sessionHash: string };

export interface RouteEntry {
  method: string;
  url: string;
  access: Access;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Null on public routes, and for the price feed on a `publisher` route. */
    caller: Caller | null;
  }
}

const IDLE_DAYS: Record<Role, number> = { staff: 14, customer: 180 };
const LAST_USE_STEP_MS = 60 * 60_000;

/** A session that was last used at or before this time has ended. */
export const idleCutoff = (role: Role, now: Date): Date => new Date(now.getTime() - IDLE_DAYS[role] * DAY_MS);

export const signInFirst = (): Refusal => new Refusal('unauthenticated', 'Sign in first.');

export function roleOf(email: string, settings: Settings): Role {
  return settings.staffEmails.includes(email) ? 'staff' : 'customer';
}

export function bearerOf(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw signInFirst();
  return token;
}

/** The signed-in user of a `user` or `staff` route. */
export function callerOf(request: FastifyRequest): Caller {
  if (!request.caller) throw signInFirst();
  return request.caller;
}

const selectSession = prepared('session', (db) =>
  db
    .select({ user: users, lastUsedAt: sessions.lastUsedAt, forReview: sessions.forReview })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('sessionHash'))),
);

/** The user of a live session. Its use is recorded once an hour, so that most requests write nothing. */
async function findCaller({ db, settings, now }: Context, token: string): Promise<Caller | undefined> {
  const sessionHash = hashSecret(token);
  const [row] = await selectSession(db).execute({ sessionHash });
  if (!row || (row.forReview && row.user.email !== settings.reviewAccount?.email)) return undefined;
  const role = roleOf(row.user.email, settings);
  if (row.lastUsedAt <= idleCutoff(role, now())) return undefined;
  if (now().getTime() - row.lastUsedAt.getTime() >= LAST_USE_STEP_MS) {
    await db.update(sessions).set({ lastUsedAt: now() }).where(eq(sessions.tokenHash, sessionHash));
  }
  return { ...row.user, role, sessionHash };
}

/** Guards each route by its `config.access`, before its body is read, and lists the routes. */
export function guardRoutes(app: Api, ctx: Context): RouteEntry[] {
  const { settings } = ctx;
  const table: RouteEntry[] = [];

  const guard =
    (access: Access) =>
    async (request: FastifyRequest): Promise<void> => {
      const token = bearerOf(request);
      if (access === 'device') return;
      if (access === 'publisher' && settings.publishKey && sameSecret(token, settings.publishKey)) return;

      request.caller = (await findCaller(ctx, token)) ?? null;
      if (!request.caller) throw signInFirst();
      if (access !== 'user' && request.caller.role !== 'staff')
        throw new Refusal('forbidden', 'This is for staff only.');
    };

  app.decorateRequest('caller', null);
  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    if (!access) throw new TypeError(`${route.url} does not say who may call it`);
    if (route.method !== 'HEAD') table.push({ method: String(route.method), url: route.url, access });
    if (access !== 'public') route.onRequest = [guard(access), ...[route.onRequest ?? []].flat()];
  });
  return table;
}
