import type { Language } from '@gold-shop/core/common/language';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { Queryable } from '../db/database';
import { ALARMS_LAST, outbox } from '../db/schema/mail';

export type QueuedMail = typeof outbox.$inferSelect & { to: string | null; language: Language | null };

/** Renewed while an e-mail is being sent, so this is only how long a killed server's mail waits. */
export const LEASE_MS = 15_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

const after = (now: Date, ms: number): Date => new Date(now.getTime() + ms);

export function leaseNext(db: Queryable, now: Date, count: number): Promise<QueuedMail[]> {
  const next = db
    .select({ id: outbox.id })
    .from(outbox)
    .where(and(lte(outbox.dueAt, now), or(isNull(outbox.leasedUntil), lte(outbox.leasedUntil, now))))
    .orderBy(ALARMS_LAST, outbox.dueAt, outbox.id)
    .limit(count)
    .for('update', { skipLocked: true });
  return db
    .update(outbox)
    .set({ leasedUntil: after(now, LEASE_MS), attempts: sql`${outbox.attempts} + 1` })
    .where(sql`${outbox.id} = any (array${next})`)
    .returning({
      ...getTableColumns(outbox),
      to: sql<string | null>`coalesce((select email from users where id = outbox.user_id), address)`,
      language: sql<Language | null>`(select language from users where id = outbox.user_id)`,
    });
}

export async function renewLeases(db: Queryable, ids: number[], now: Date): Promise<void> {
  await db
    .update(outbox)
    .set({ leasedUntil: after(now, LEASE_MS) })
    .where(and(inArray(outbox.id, ids), isNotNull(outbox.leasedUntil)));
}

/** Does nothing if the lease ran out and another server has taken the mail since. */
export async function retryLater(db: Queryable, { id, attempts }: QueuedMail, now: Date): Promise<void> {
  const pause = Math.min(FIRST_RETRY_MS * 2 ** (attempts - 1), LONGEST_RETRY_MS);
  await db
    .update(outbox)
    .set({ dueAt: after(now, pause), leasedUntil: null })
    .where(and(eq(outbox.id, id), eq(outbox.attempts, attempts)));
}

export async function dequeue(db: Queryable, ids: number[]): Promise<void> {
  await db.delete(outbox).where(inArray(outbox.id, ids));
}
