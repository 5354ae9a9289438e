import { DAY_MS } from '@gold-shop/core/common/istanbul';
import type { Language } from '@gold-shop/core/common/language';
import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { users } from '../db/schema/accounts';
import { outbox } from '../db/schema/mail';
import type { Transaction } from '../runtime/changes';
import { mailFailureOf } from './failures';
import { POOLED_CONNECTIONS, type Email } from './mailer';
import { dequeue, LEASE_MS, leaseNext, renewLeases, retryLater, type QueuedMail } from './queue';

type Recipient = { userId: string } | { address: string };

export interface MailKind<Payload> {
  queue(tx: Transaction, recipient: Recipient, payload: Payload): Promise<void>;
}

export interface Outbox {
  /** The letter is written when it is sent. The payload is stored, so it holds nothing personal. */
  define<Payload>(
    kind: string,
    write: (payload: Payload, language: Language) => Promise<Email>,
  ): MailKind<Payload>;
}

const POLL_MS = 2000;
const GIVE_UP_AFTER_MS = 3 * DAY_MS;

/** Sends each mail at least once. Only a crash between sending and dequeuing repeats one, under the same id. */
export function createOutbox({ db, now, log, jobs, mailer, onChange }: Context): Outbox {
  const writers = new Map<string, (payload: never, language: Language) => Promise<Email>>();
  const sending = new Set<number>();

  const send = async ({ id, kind, payload, userId, address, queuedAt }: QueuedMail): Promise<void> => {
    const [user] = userId ? await db.select().from(users).where(eq(users.id, userId)) : [];
    const to = user?.email ?? address;
    if (!to) return;
    const write = writers.get(kind);
    if (!write) throw new RangeError(`No letter is defined for ${kind}`);
    const letter = await write(payload as never, user?.language ?? 'tr');
    await mailer.sendPooled(to, letter, `${id}.${queuedAt.getTime()}`);
  };

  /** Resolves to whether the mail server is worth trying with the next mail. */
  const deliver = async (mail: QueuedMail): Promise<boolean> => {
    try {
      await send(mail);
    } catch (err) {
      const failure = mailFailureOf(err);
      const entry = { err, failure, kind: mail.kind, attempts: mail.attempts };
      if (failure !== 'address' && now().getTime() - mail.queuedAt.getTime() < GIVE_UP_AFTER_MS) {
        log.warn(entry, 'mail not sent yet');
        await retryLater(db, mail, now());
        return failure !== 'server';
      }
      log.error(entry, 'mail given up');
    }
    await dequeue(db, mail);
    return true;
  };

  const drain = async (stopping: AbortSignal): Promise<void> => {
    while (!stopping.aborted) {
      const mail = await leaseNext(db, now());
      if (!mail) return;
      sending.add(mail.id);
      if (!(await deliver(mail).finally(() => sending.delete(mail.id)))) return;
    }
  };

  // One job per connection: a slow letter holds up no other, and a burst leaves the database pool free.
  for (let lane = 0; lane < POOLED_CONNECTIONS; lane++) {
    const job = jobs.every('outbox', POLL_MS, drain);
    onChange('outbox', () => void job.wake());
  }
  jobs.every('outbox leases', LEASE_MS / 3, async () => {
    if (sending.size > 0) await renewLeases(db, [...sending], now());
  });

  return {
    define(kind, write) {
      writers.set(kind, write);
      return {
        async queue(tx, recipient, payload) {
          const queuedAt = now();
          await tx.insert(outbox).values({ kind, payload, ...recipient, queuedAt, dueAt: queuedAt });
          tx.announce('outbox');
        },
      };
    },
  };
}
