import type { Language } from '@gold-shop/core/language';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { outbox } from '../db/schema/mail';
import type { Transaction } from '../runtime/changes';
import type { Letter } from './mailer';

type Recipient = { userId: string } | { address: string };

export interface MailKind<Payload> {
  queue(tx: Transaction, recipient: Recipient, payload: Payload): Promise<void>;
}

export interface Outbox {
  /** The letter is written when it is sent. The payload is stored, so it holds nothing personal. */
  define<Payload>(
    kind: string,
    write: (payload: Payload, language: Language) => Promise<Letter>,
  ): MailKind<Payload>;
}

const BATCH = 16;
// Long enough for a batch to time out; a killed server's mail is taken up again after it.
const LEASE_MS = 120_000;
const MAX_ATTEMPTS = 80;
const backOffMs = (attempts: number): number => Math.min(2000 * 2 ** attempts, 3_600_000);

type Queued = typeof outbox.$inferSelect;

export function createOutbox(ctx: Context): Outbox {
  const writers = new Map<string, (payload: never, language: Language) => Promise<Letter>>();
  const inFuture = (ms: number): Date => new Date(ctx.now().getTime() + ms);

  const claim = (): Promise<Queued[]> => {
    const due = ctx.db
      .select({ id: outbox.id })
      .from(outbox)
      .where(lte(outbox.dueAt, ctx.now()))
      .orderBy(outbox.dueAt)
      .limit(BATCH)
      .for('update', { skipLocked: true });
    return ctx.db
      .update(outbox)
      .set({ dueAt: inFuture(LEASE_MS), attempts: sql`${outbox.attempts} + 1` })
      .where(inArray(outbox.id, due))
      .returning();
  };

  const send = async ({ kind, payload, userId, address }: Queued): Promise<void> => {
    const [user] = userId ? await ctx.db.select().from(users).where(eq(users.id, userId)) : [];
    const to = user?.email ?? address;
    const write = writers.get(kind);
    if (!write) throw new RangeError(`No letter is defined for ${kind}`);
    if (to) await ctx.mailer.sendPooled(to, await write(payload as never, user?.language ?? 'tr'));
  };

  const deliver = async (mail: Queued): Promise<void> => {
    try {
      await send(mail);
    } catch (err) {
      ctx.log.warn({ err, kind: mail.kind, attempts: mail.attempts }, 'mail not sent');
      if (mail.attempts < MAX_ATTEMPTS) {
        await ctx.db
          .update(outbox)
          .set({ dueAt: inFuture(backOffMs(mail.attempts - 1)) })
          .where(eq(outbox.id, mail.id));
        return;
      }
    }
    await ctx.db.delete(outbox).where(eq(outbox.id, mail.id));
  };

  const job = ctx.jobs.every('outbox', 2000, async (stopping) => {
    while (!stopping.aborted) {
      const batch = await claim();
      await Promise.all(batch.map(deliver));
      if (batch.length < BATCH) return;
    }
  });
  ctx.onChange('outbox', () => void job.wake());

  return {
    define(kind, write) {
      writers.set(kind, write);
      return {
        async queue(tx, recipient, payload) {
          await tx.insert(outbox).values({ kind, payload, ...recipient, dueAt: ctx.now() });
          tx.announce('outbox');
        },
      };
    },
  };
}
